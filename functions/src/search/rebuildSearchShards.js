import { buildShards, countTerms } from '@kushal/domain/search/buildShards.js';
import { RECENT_SHARD_ID } from '@kushal/domain/search/shardIds.js';
import { FieldValue } from 'firebase-admin/firestore';

import { getDocument } from '../common/documents.js';
import { splitIntoChunks } from '../common/splitIntoChunks.js';

const PRODUCT_PAGE_SIZE = 5000;
const WRITE_BATCH_SIZE = 200;

const countActiveTerms = async firestore => {
  const countsByKey = new Map();
  const firstPage = firestore
    .collection('products')
    .where('active', '==', true)
    .select('name', 'composition')
    .limit(PRODUCT_PAGE_SIZE);
  let page = firstPage;
  while (page) {
    const { docs } = await page.get();
    countTerms(
      docs.map(snapshot => snapshot.data()),
      countsByKey
    );
    page = docs.length === PRODUCT_PAGE_SIZE ? firstPage.startAfter(docs.at(-1)) : null;
  }
  return countsByKey;
};

/** Writes the shards that differ from the stored ones, and deletes those that are now empty. */
const replaceShards = async (collection, termsByShardId) => {
  const { docs } = await collection.get();
  const storedTerms = new Map(docs.map(snapshot => [snapshot.id, snapshot.get('terms')]));
  const changedIds = [...new Set([...termsByShardId.keys(), ...storedTerms.keys()])].filter(
    id => id !== RECENT_SHARD_ID && termsByShardId.get(id) !== storedTerms.get(id)
  );
  for (const ids of splitIntoChunks(changedIds, WRITE_BATCH_SIZE)) {
    const batch = collection.firestore.batch();
    ids.forEach(id => {
      if (termsByShardId.has(id)) batch.set(collection.doc(id), { terms: termsByShardId.get(id) });
      else batch.delete(collection.doc(id));
    });
    await batch.commit();
  }
  return changedIds.length;
};

/**
 * Rebuilds the search vocabulary from the active products. The version changes last, and only if
 * a shard changed. Terms that an edit adds during the rebuild stay in the recent shard.
 */
export const rebuildSearchShards = async ({ firestore }) => {
  const collection = firestore.collection('searchShards');
  const recentReference = collection.doc(RECENT_SHARD_ID);
  const mergedKeys = (await getDocument(recentReference))?.keys ?? [];

  const termsByShardId = buildShards(await countActiveTerms(firestore));
  const changedShardCount = await replaceShards(collection, termsByShardId);

  if (changedShardCount > 0 || mergedKeys.length > 0) {
    const keys = mergedKeys.length > 0 ? { keys: FieldValue.arrayRemove(...mergedKeys) } : {};
    await recentReference.set({ ...keys, version: FieldValue.increment(1) }, { merge: true });
  }
  return { shardCount: termsByShardId.size, changedShardCount };
};
