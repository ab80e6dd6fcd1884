import { createTerm, decodeTerms } from './shardFormat.js';
import { RECENT_SHARD_ID } from './shardIds.js';

export const RECENT_SHARD_TTL_MS = 60 * 1000;

/** Bounds the memory that the cached shards take on the device. */
export const MAX_CACHED_TERM_COUNT = 30000;

/**
 * Caches the shards of `dataSource`, and evicts the least recently used. The recent shard is
 * fetched beside the others, at most once a minute; a new version in it empties the cache.
 */
export const createVocabulary = ({ dataSource, clock }) => {
  const cache = new Map();
  let recent = null;

  const evictShards = () => {
    let termCount = [...cache.values()].reduce((sum, terms) => sum + terms.length, 0);
    for (const [shardId, terms] of cache) {
      if (termCount <= MAX_CACHED_TERM_COUNT) return;
      cache.delete(shardId);
      termCount -= terms.length;
    }
  };

  const loadShard = async shardId => {
    const terms = cache.get(shardId) ?? decodeTerms((await dataSource.getShard(shardId))?.terms);
    cache.delete(shardId);
    cache.set(shardId, terms);
    evictShards();
    return terms;
  };

  const loadRecentShard = async () => {
    if (recent && clock.now() - recent.fetchedAt < RECENT_SHARD_TTL_MS) return recent;
    const shard = await dataSource.getShard(RECENT_SHARD_ID);
    const terms = (shard?.keys ?? []).map(key => createTerm(key, 1));
    recent = { version: shard?.version ?? 0, terms, fetchedAt: clock.now() };
    return recent;
  };

  return {
    /** Resolves to one array of terms for each of `shardIds`, and one for the recent shard. */
    loadShards: async shardIds => {
      const cachedVersion = recent?.version;
      const loadAll = () => Promise.all(shardIds.map(loadShard));
      const [{ version, terms }, shards] = await Promise.all([loadRecentShard(), loadAll()]);
      if (cachedVersion === undefined || cachedVersion === version) return [...shards, terms];
      cache.clear();
      return [...(await loadAll()), terms];
    },
  };
};
