import { isDistinctive, listShardIds, MIN_TYPO_WORD_LENGTH } from './parseQuery.js';
import { findEdits, MAX_CANDIDATE_COUNT, rankTerms } from './rankTerms.js';
import { buildPairKey, isBrandKey } from './searchKeys.js';
import { isNumber } from './tokenize.js';

const needsLookup = word =>
  word !== null &&
  (word.isTransliterated ||
    (word.spellings[0].length >= MIN_TYPO_WORD_LENGTH && !isNumber(word.spellings[0])));

/** Returns the ids of the shards, at most four, that `planSearch` needs for a parsed query. */
export const listQueryShardIds = ({ lead, qualifier }) => {
  const words = needsLookup(qualifier) ? [lead, qualifier] : [lead];
  return [...new Set(words.flatMap(listShardIds))];
};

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

const createTermStream = term => createStream(term.key, [term]);

const createPairStream = (term, qualifierTerm) =>
  createStream(buildPairKey(term.text, qualifierTerm.text), [term, qualifierTerm]);

/** Also reads the best correction as two words without a space: "vitaminc" as "vitamin c". */
const createInexactStreams = (terms, typed) => {
  const streams = terms.map(createTermStream);
  const [bestTerm] = terms;
  if (bestTerm?.matchType !== 'correction' || !typed.startsWith(bestTerm.text)) return streams;
  const joinedStream = createPairStream(bestTerm, { text: typed.slice(bestTerm.text.length) });
  return [joinedStream, ...streams].slice(0, MAX_CANDIDATE_COUNT);
};

/**
 * A typo can spell a rare term, as in "ion sucrose". Returns the likelier term, if any. Only a
 * long second word is evidence enough: many brands share a strength or a form.
 */
const findLikelierTerms = (exactTerm, { spellings: [qualifier] }, shards) =>
  isDistinctive(qualifier)
    ? findEdits(shards, exactTerm.text)
        .filter(term => term.score > exactTerm.score)
        .slice(0, 1)
    : [];

const planTwoWords = ({ exactTerms, otherTerms, qualifier, shards }) => {
  const isExact = exactTerms.length > 0;
  const leadTerms = isExact ? exactTerms : otherTerms;
  const likelierTerms = isExact ? findLikelierTerms(exactTerms[0], qualifier, shards) : [];
  const qualifierTerm = resolveQualifier(qualifier, shards);
  // A brand and a word of the same spelling have one pair key.
  const pairTerms = new Map([...leadTerms, ...likelierTerms].map(term => [term.text, term]));
  return [
    [...pairTerms.values()].map(term => createPairStream(term, qualifierTerm)),
    leadTerms.map(createTermStream),
  ];
};

/**
 * Resolves a parsed query to at most two tiers of streams. A tier's products are interleaved, and
 * all of them come before the next tier's: a pair before its lead word, an exact match before a
 * completion.
 */
export const planSearch = ({ lead, qualifier }, shards) => {
  const candidates = rankTerms(lead, shards);
  const exactTerms = selectExactTerms(candidates);
  const otherTerms = candidates.filter(term => !exactTerms.includes(term));
  const tiers = qualifier
    ? planTwoWords({ exactTerms, otherTerms, qualifier, shards })
    : [exactTerms.map(createTermStream), createInexactStreams(otherTerms, lead.spellings[0])];
  return tiers.filter(tier => tier.length > 0);
};
