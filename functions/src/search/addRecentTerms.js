import { listTermKeys } from '@kushal/domain/search/buildSearchFields.js';
import { RECENT_SHARD_ID } from '@kushal/domain/search/shardIds.js';
import { FieldValue } from 'firebase-admin/firestore';

import { rebuildSearchShards } from './rebuildSearchShards.js';
import { getDocument } from '../common/documents.js';

/** Every device downloads the recent shard, so it stays near 10 kB. */
export const MAX_RECENT_KEY_COUNT = 1000;

/**
 * Makes edited `products` searchable without a rebuild. Call it after they are written: when the
 * recent shard would overflow, it rebuilds the vocabulary from the stored products instead.
 */
export const addRecentTerms = async (products, services) => {
  const keys = [...new Set(products.filter(product => product.active).flatMap(listTermKeys))];
  if (keys.length === 0) return;

  const reference = services.firestore.collection('searchShards').doc(RECENT_SHARD_ID);
  const storedKeys = (await getDocument(reference))?.keys ?? [];
  if (new Set([...storedKeys, ...keys]).size > MAX_RECENT_KEY_COUNT) {
    await rebuildSearchShards(services);
  } else {
    await reference.set({ keys: FieldValue.arrayUnion(...keys) }, { merge: true });
  }
};
