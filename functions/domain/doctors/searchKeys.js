import { isIndic } from '../search/transliterate.js';
import { getSound, isTitle, splitWords } from './searchWords.js';

/** A shorter prefix starts some doctor's name or locality for most medicines' names. */
const KEY_LENGTH = 5;

const getSoundKey = word => `~${getSound(word)}`;

/** Returns the `searchKeys` of a `doctors` document: each word's start, and its sound. */
export const listSearchKeys = ({ name, clinicLocality }) => [
  ...new Set(
    splitWords(`${name} ${clinicLocality}`).flatMap(word => [
      word.slice(0, KEY_LENGTH),
      getSoundKey(word),
    ])
  ),
];

/** Returns the key that a doctor holds when the first word of `text` names them, or null. */
export const getQueryKey = text => {
  const [word] = splitWords(text);
  if (!word) return null;
  return isIndic(word) ? getSoundKey(word) : word.slice(0, KEY_LENGTH);
};

/** Returns whether `text` starts with a title or with one of `specializationTerms`. */
export const startsWithDoctorTerm = (text, specializationTerms) => {
  const [word = ''] = splitWords(text);
  const isTerm = term => term === word || (word.length >= KEY_LENGTH && term.startsWith(word));
  return isTitle(word) || Object.values(specializationTerms).flatMap(splitWords).some(isTerm);
};
