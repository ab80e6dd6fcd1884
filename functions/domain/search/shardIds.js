import { getSkeleton } from './phonetics.js';

/** The shard that holds the version and the terms added since the last rebuild. */
export const RECENT_SHARD_ID = 'recent';

const TAIL_SHARD_COUNT = 512;

const hashText = text =>
  [...text].reduce((hash, character) => (hash * 131 + character.charCodeAt(0)) % 1000003, 0);

/** Returns the shard of the words that start with the same two consonant sounds as `word`. */
export const getHeadShardId = word => {
  const skeleton = getSkeleton(word);
  return `head-${skeleton.slice(0, skeleton.startsWith('a') ? 3 : 2)}`;
};

/**
 * Returns the shard of the words that end like `word`, for a query of `queryLength` letters. It
 * holds the term when a typo has changed the head. A longer query can spare a longer ending, which
 * keeps common endings such as "-in" from filling one shard.
 */
export const getTailShardId = (word, queryLength = word.length) => {
  const endingLength = Math.min(Math.max(queryLength - 4, 2), 4);
  return `tail-${hashText(word.slice(-endingLength)) % TAIL_SHARD_COUNT}`;
};
