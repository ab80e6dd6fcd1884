import { applyPriceListSchema } from '@kushal/domain/catalogue/schemas.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';

import { addImportWrites, IMPORT_CHUNK_SIZE } from './priceList/addImportWrites.js';
import {
  getChunkReference,
  getImportReference,
  isImportOutdated,
} from './priceList/storedImports.js';
import { addAuditEvent } from '../common/addAuditEvent.js';
import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';
import { readSnapshot, requireDocument } from '../common/documents.js';
import { rebuildSearchShards } from '../search/rebuildSearchShards.js';

/** More chunks in a call save round trips, and fewer move the progress bar sooner. */
export const CHUNK_COUNT_PER_CALL = 5;

/** The chunk and the import's progress commit together, so each chunk is applied exactly once. */
const applyNextChunk = ({ caller, importId }, services) => {
  const { firestore, clock } = services;

  return commitWithRetry(firestore, async batch => {
    const snapshot = await getImportReference(firestore, importId).get();
    const storedImport = readSnapshot(snapshot);
    if (!storedImport) throw new DomainError('import_outdated');
    const { appliedCount, changeCount, defaults, fileName, summary } = storedImport;
    if (appliedCount === changeCount) return storedImport;
    if (await isImportOutdated(storedImport, services)) throw new DomainError('import_outdated');

    const chunkReference = getChunkReference(firestore, importId, appliedCount / IMPORT_CHUNK_SIZE);
    const changes = JSON.parse((await requireDocument(chunkReference)).changesJson);
    await addImportWrites(batch, { changes, defaults }, services);
    const progress = { appliedCount: appliedCount + changes.length, lastAppliedAt: clock.now() };
    updateIfUnchanged(batch, snapshot, progress);
    if (appliedCount === 0) {
      const event = { caller, action: 'import_price_list', targetPath: 'products' };
      addAuditEvent(batch, { ...event, after: { fileName, ...summary.counts } }, services);
    }
    return { ...storedImport, ...progress };
  });
};

const applyNextChunks = async (request, services) => {
  let storedImport;
  for (let index = 0; index < CHUNK_COUNT_PER_CALL; index += 1) {
    storedImport = await applyNextChunk(request, services);
    if (storedImport.appliedCount === storedImport.changeCount) break;
  }
  return storedImport;
};

/** Applies the next part of a previewed import. The app repeats the call until `isComplete`. */
export const applyPriceList = {
  access: 'operator',
  schema: applyPriceListSchema,
  handle: async ({ caller, data: { importId } }, services) => {
    const storedImport = await applyNextChunks({ caller, importId }, services);
    const { appliedCount, changeCount, needsShardRebuild } = storedImport;
    const isComplete = appliedCount === changeCount;
    if (isComplete && !storedImport.isComplete) {
      if (needsShardRebuild) await rebuildSearchShards(services);
      await getImportReference(services.firestore, importId).update({ isComplete });
    }
    return { appliedCount, isComplete };
  },
};
