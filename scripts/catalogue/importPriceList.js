import {
  addImportWrites,
  IMPORT_CHUNK_SIZE,
} from '../../functions/src/catalogue/priceList/addImportWrites.js';
import { planImport } from '../../functions/src/catalogue/priceList/planImport.js';
import { addAuditEvent } from '../../functions/src/common/addAuditEvent.js';
import { commitWithRetry } from '../../functions/src/common/commitWithRetry.js';
import { splitIntoChunks } from '../../functions/src/common/splitIntoChunks.js';
import { rebuildSearchShards } from '../../functions/src/search/rebuildSearchShards.js';

const COMMAND_CALLER = { id: null, email: 'npm run catalogue:import' };

/**
 * Imports `priceList`, and returns the plan's `counts` and `errors`. `onProgress(step, doneCount,
 * totalCount)` follows the steps "Compared" and "Written".
 */
export const importPriceList = async ({ priceList, fileName, defaults, onProgress }, services) => {
  const { firestore } = services;
  const { changes, counts, errors } = await planImport(
    {
      priceList,
      defaults,
      onProgress: count => onProgress('Compared', count, priceList.entries.length),
    },
    services
  );

  let writtenCount = 0;
  for (const chunk of splitIntoChunks(changes, IMPORT_CHUNK_SIZE)) {
    const isFirstChunk = writtenCount === 0;
    await commitWithRetry(firestore, async batch => {
      await addImportWrites(batch, { changes: chunk, defaults }, services);
      if (isFirstChunk) {
        const event = { action: 'import_price_list', after: { fileName, ...counts } };
        addAuditEvent(
          batch,
          { ...event, caller: COMMAND_CALLER, targetPath: 'products' },
          services
        );
      }
    });
    writtenCount += chunk.length;
    onProgress('Written', writtenCount, changes.length);
  }

  // An interrupted run may have written every product and no shard, so this always runs.
  await rebuildSearchShards(services);
  return { counts, errors };
};
