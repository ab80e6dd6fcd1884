import { MAX_IMPORT_ROW_COUNT, PREVIEW_ROW_COUNT } from '@kushal/domain/catalogue/limits.js';
import { previewPriceListSchema } from '@kushal/domain/catalogue/schemas.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { MINUTE_MS } from '@kushal/domain/common/time.js';

import { hashToId } from '../common/hashToId.js';
import { IMPORT_CHUNK_SIZE } from './priceList/addImportWrites.js';
import { planImport } from './priceList/planImport.js';
import { readPriceList } from './priceList/readPriceList.js';
import {
  getChunkReference,
  getImportReference,
  IMPORT_LIFETIME_MS,
  isImportOutdated,
} from './priceList/storedImports.js';
import { getDocument } from '../common/documents.js';
import { splitIntoChunks } from '../common/splitIntoChunks.js';

const MAX_LISTED_COLUMN_COUNT = 60;
const MAX_LISTED_HEADER_LENGTH = 60;

const summarizePlan = ({ columns, sheetName }, { changes, errors, counts }) => {
  const listRows = (isCreated, formatChange) =>
    changes
      .filter(({ before }) => (before === null) === isCreated)
      .slice(0, PREVIEW_ROW_COUNT)
      .map(change => ({ rowNumber: change.rowNumber, name: change.name, ...formatChange(change) }));
  return {
    sheetName,
    columns: columns
      .slice(0, MAX_LISTED_COLUMN_COUNT)
      .map(({ header, field }) => ({ header: header.slice(0, MAX_LISTED_HEADER_LENGTH), field })),
    counts,
    rows: {
      created: listRows(true, ({ after: { mrpPaise, discountPct, stock } }) => ({
        after: { mrpPaise, discountPct, stock },
      })),
      changed: listRows(false, ({ before, after }) => ({ before, after })),
      refused: errors.slice(0, PREVIEW_ROW_COUNT),
    },
  };
};

const storeChunks = (importId, chunks, expireAt, firestore) =>
  Promise.all(
    chunks.map((chunk, index) => {
      const changes = chunk.map(({ id, fields, baselineStock }) => ({ id, fields, baselineStock }));
      // As one string, the changes add no index entries.
      const changesJson = JSON.stringify(changes);
      return getChunkReference(firestore, importId, index).set({ changesJson, expireAt });
    })
  );

const createImport = async (importId, data, services) => {
  const { firestore, clock } = services;
  const previewedAt = clock.now();
  const priceList = await readPriceList(Buffer.from(data.fileBase64, 'base64'), {
    confirmCompositions: data.confirmCompositions,
    maxRowCount: MAX_IMPORT_ROW_COUNT,
  });
  if (priceList.entries.length + priceList.errors.length === 0) throw new DomainError('no_rows');

  const defaults = { stock: data.defaultStock, discountPct: data.defaultDiscountPct };
  const plan = await planImport({ priceList, defaults }, services);
  const expireAt = new Date(previewedAt + IMPORT_LIFETIME_MS);
  await storeChunks(
    importId,
    splitIntoChunks(plan.changes, IMPORT_CHUNK_SIZE),
    expireAt,
    firestore
  );

  const storedImport = {
    fileName: data.fileName,
    defaults,
    summary: summarizePlan(priceList, plan),
    changeCount: plan.changes.length,
    appliedCount: 0,
    needsShardRebuild: plan.needsShardRebuild,
    isComplete: plan.changes.length === 0,
    previewedAt,
    lastAppliedAt: null,
    expireAt,
  };
  await getImportReference(firestore, importId).set(storedImport);
  return storedImport;
};

const canResume = async (storedImport, services) =>
  storedImport?.appliedCount > 0 &&
  !storedImport.isComplete &&
  !(await isImportOutdated(storedImport, services));

/**
 * Compares a price list with the catalogue, and stores the plan for `applyPriceList`. The same
 * file and options give the same `importId`, so an interrupted import resumes with its own plan.
 */
export const previewPriceList = {
  access: 'operator',
  schema: previewPriceListSchema,
  rateLimit: { limit: 10, windowMs: MINUTE_MS },
  handle: async ({ data }, services) => {
    const { fileBase64, defaultStock, defaultDiscountPct, confirmCompositions } = data;
    const importId = hashToId(
      [defaultStock, defaultDiscountPct, confirmCompositions, fileBase64].join()
    );
    const storedImport = await getDocument(getImportReference(services.firestore, importId));
    const { summary, changeCount, appliedCount } = (await canResume(storedImport, services))
      ? storedImport
      : await createImport(importId, data, services);
    return { importId, ...summary, changeCount, appliedCount };
  },
};
