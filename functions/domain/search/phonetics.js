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

/** Removes the vowels of a normalised spelling. A leading vowel is kept, as "a". */
export const getConsonants = sound =>
  (/^[aeiou]/.test(sound) ? 'a' : '') + sound.replace(/[aeiou]/g, '');

/** Returns the consonant skeleton of `word`: "prstml" for "paracetamol". */
export const getSkeleton = word => getConsonants(normalizeSpelling(word));
