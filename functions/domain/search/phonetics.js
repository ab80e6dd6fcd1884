/** Spellings of one sound, applied in order. */
const SPELLING_RULES = [
  [/ph/g, 'f'],
  [/tion/g, 'sn'],
  [/c(?=[eiy])|^x|[zj]/g, 's'],
  [/x/g, 'ks'],
  [/[cq]/g, 'k'],
  [/v|w(?=[aeiouy])/g, 'b'],
  [/\Bh|w/g, ''],
  [/y|ee/g, 'i'],
  [/oo/g, 'u'],
  [/(.)\1+/g, '$1'],
];

/** Returns one spelling for words that sound alike: "cephalexin" and "sefaleksin" are equal. */
export const normalizeSpelling = word =>
  SPELLING_RULES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word);

/** Returns the consonant sounds of `word`. A leading vowel is kept, as "a". */
export const getSkeleton = word =>
  normalizeSpelling(word)
    .replace(/^[aeiou]+/, 'A')
    .replace(/[aeiou]/g, '')
    .toLowerCase();
