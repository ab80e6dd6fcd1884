import { splitIntoChunks } from './splitIntoChunks.js';

const MAX_CONCURRENT_COUNT = 50;

/** Awaits `processItem(item)` for each of `items`, a bounded number at once. A failure rejects. */
export const processConcurrently = async (items, processItem) => {
  for (const chunk of splitIntoChunks(items, MAX_CONCURRENT_COUNT)) {
    await Promise.all(chunk.map(item => processItem(item)));
  }
};
