import { listShardIds, MIN_TYPO_WORD_LENGTH } from './parseQuery.js';
import { rankTerms } from './rankTerms.js';
import { buildPairKey, isBrandKey } from './searchKeys.js';
import { isNumber } from './tokenize.js';

const needsLookup = word =>
  word !== null &&
  (word.isTransliterated ||
    (word.spellings[0].length >= MIN_TYPO_WORD_LENGTH && !isNumber(word.spellings[0])));

const resolveQualifier = (qualifier, shards) => {
  const [bestTerm] = needsLookup(qualifier) ? rankTerms(qualifier, shards) : [];
  return bestTerm ?? { text: qualifier.spellings[0], matchType: 'exact' };
};

/** Leaves out a word that is rarer than the brand of the same spelling, as in "Nvm Dolo". */
const selectExactTerms = candidates =>
  candidates
    .filter(term => term.matchType === 'exact')
    .filter((term, index) => index === 0 || isBrandKey(term.key));

/** A stream is the products of one key. `correctedTerm` is null when it matches what was typed. */
const createStream = (key, terms) => ({
  key,
  cursor: null,
  correctedTerm: terms.some(term => term.matchType === 'correction')
    ? terms.map(term => term.text).join(' ')
    : null,
});

/**
 * Resolves a parsed query to at most two tiers of streams. A tier's products are interleaved, and
 * all of them come before the next tier's: a pair before its lead word, an exact match before a
 * completion.
 */
export const planSearch = async ({ lead, qualifier }, vocabulary) => {
  const words = needsLookup(qualifier) ? [lead, qualifier] : [lead];
  const shards = await vocabulary.loadShards([...new Set(words.flatMap(listShardIds))]);

  const candidates = rankTerms(lead, shards);
  const exactTerms = selectExactTerms(candidates);
  const otherTerms = candidates.filter(term => !exactTerms.includes(term));
  const createTier = terms => terms.map(term => createStream(term.key, [term]));
  if (!qualifier) return [exactTerms, otherTerms].map(createTier).filter(tier => tier.length > 0);

  const leadTerms = exactTerms.length > 0 ? exactTerms : otherTerms;
  const qualifierTerm = resolveQualifier(qualifier, shards);
  const pairStreams = new Map(
    leadTerms.map(term => [
      term.text,
      createStream(buildPairKey(term.text, qualifierTerm.text), [term, qualifierTerm]),
    ])
  );
  return leadTerms.length > 0 ? [[...pairStreams.values()], createTier(leadTerms)] : [];
};
