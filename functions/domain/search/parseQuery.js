import { getHeadShardId, getTailShardId } from './shardIds.js';
import { isNumber, tokenize } from './tokenize.js';
import { isIndic, transliterate } from './transliterate.js';

export const MAX_QUERY_LENGTH = 80;
export const MIN_TYPO_WORD_LENGTH = 3;

/** As doctors write them on a prescription: "Tab Dolo 650". */
const ABBREVIATIONS = new Map([
  ['tab', 'tablet'],
  ['tabs', 'tablet'],
  ['tablets', 'tablet'],
  ['cap', 'capsule'],
  ['caps', 'capsule'],
  ['capsules', 'capsule'],
  ['syp', 'syrup'],
  ['inj', 'injection'],
]);

/** These match too many products to narrow a search, so other tokens are preferred. */
const GENERIC_WORDS = new Set([
  ...ABBREVIATIONS.keys(),
  ...ABBREVIATIONS.values(),
  ...['suspension', 'oral', 'cream', 'ointment', 'gel', 'drop', 'drops', 'acid'],
]);

export const isDistinctive = token => /^[a-z]{5,}$/.test(token) && !GENERIC_WORDS.has(token);

/** `spellings` are the Latin spellings to look up, the most likely one first. */
const createWord = token => {
  if (!isIndic(token)) return { spellings: [token], isTransliterated: false };
  const spelling = transliterate(token);
  // The letter for j also spells the g of "gentamicin".
  return {
    spellings: [...new Set([spelling, spelling.replace(/j(?=[aei])/, 'g')])],
    isTransliterated: true,
  };
};

/**
 * Picks the `lead` word that names the product, and the `qualifier` that narrows it best, or null.
 * Returns null when `text` has fewer than two letters or digits.
 */
export const parseQuery = text => {
  const tokens = tokenize(text.slice(0, MAX_QUERY_LENGTH));
  if (tokens.join('').length < 2) return null;

  const lead = tokens.find(token => !GENERIC_WORDS.has(token) && !isNumber(token)) ?? tokens[0];
  const otherTokens = tokens
    .filter(token => token !== lead)
    .map(token => ABBREVIATIONS.get(token) ?? token);
  const qualifier = otherTokens.find(token => !GENERIC_WORDS.has(token)) ?? otherTokens[0];
  return {
    lead: createWord(lead),
    qualifier: qualifier ? createWord(qualifier) : null,
    otherTokens,
  };
};

/** Returns the ids of the one or two shards that can hold the term that `word` means. */
export const listShardIds = ({ spellings, isTransliterated }) => {
  const [spelling] = spellings;
  const needsTail = !isTransliterated && spelling.length >= MIN_TYPO_WORD_LENGTH;
  return [
    ...new Set(spellings.map(getHeadShardId)),
    ...(needsTail ? [getTailShardId(spelling)] : []),
  ];
};
