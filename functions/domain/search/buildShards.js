import { listTermKeys } from './buildSearchFields.js';
import { createTerm, encodeTerms } from './shardFormat.js';
import { getHeadShardId, getTailShardId } from './shardIds.js';

const MIN_TAIL_TERM_LENGTH = 3;
const MAX_UNSETTLED_PREFIX_LENGTH = 6;
const COMPLETIONS_PER_PREFIX = 8;

/** Adds one to `countsByKey` for each term of each product. */
export const countTerms = (products, countsByKey = new Map()) => {
  products.forEach(product => {
    listTermKeys(product).forEach(key => countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1));
  });
  return countsByKey;
};

const listTailShardIds = ({ text }) =>
  text.length < MIN_TAIL_TERM_LENGTH
    ? []
    : [-1, 0, 1].map(lengthChange => getTailShardId(text, text.length + lengthChange));

const listPrefixes = ({ text }) =>
  Array.from({ length: Math.min(text.length - 1, MAX_UNSETTLED_PREFIX_LENGTH) }, (_, index) =>
    text.slice(0, index + 1)
  );

/**
 * Returns a Map from shard id to encoded terms. A term is in its head shard and its tail shards.
 * A short prefix such as "pa" has another head shard, which gets its most common completions.
 */
export const buildShards = countsByKey => {
  const terms = [...countsByKey]
    .map(([key, productCount]) => createTerm(key, productCount))
    .sort(
      (left, right) => right.productCount - left.productCount || (left.key < right.key ? -1 : 1)
    );
  const termsByShardId = new Map();
  const completionCounts = new Map();

  terms.forEach(term => {
    const shardIds = new Set([getHeadShardId(term.text), ...listTailShardIds(term)]);
    listPrefixes(term).forEach(prefix => {
      const completionCount = completionCounts.get(prefix) ?? 0;
      if (completionCount === COMPLETIONS_PER_PREFIX) return;
      completionCounts.set(prefix, completionCount + 1);
      shardIds.add(getHeadShardId(prefix));
    });
    shardIds.forEach(shardId => {
      if (!termsByShardId.has(shardId)) termsByShardId.set(shardId, []);
      termsByShardId.get(shardId).push(term);
    });
  });

  return new Map(
    [...termsByShardId].map(([shardId, shardTerms]) => [shardId, encodeTerms(shardTerms)])
  );
};
