import { memoize } from '../common/memoize.js';
import { getSkeleton } from '../search/phonetics.js';
import { isIndic, transliterate } from '../search/transliterate.js';

const TITLES = ['dr', 'doctor', 'ডা', 'ডাঃ', 'ডাক্তার', 'डॉ', 'डॉक्टर'];

export const isTitle = word => TITLES.includes(word);

export const splitWords = memoize(text =>
  text
    .toLowerCase()
    .split(/[\s.,;:()/-]+/)
    .filter(Boolean)
);

export const getSound = memoize(word => getSkeleton(isIndic(word) ? transliterate(word) : word));
