import { normalizeDigits } from '../common/normalize.js';

const MAX_KEY_LENGTH = 12;
const MAX_KEY_COUNT = 200;
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~।·‘’“”–—]+/;

/** Returns the lower-case words of `text`, each cut to the length of a search key. */
export const splitSearchWords = text =>
  normalizeDigits(text)
    .toLowerCase()
    .split(WORD_SEPARATORS)
    .filter(Boolean)
    .map(word => [...word].slice(0, MAX_KEY_LENGTH).join(''));

const listPrefixes = word => {
  const characters = [...word];
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
};

/** Returns every prefix of every word of a record's title, condition and prescribed medicines. */
export const buildSearchKeys = ({ title, conditionCode, conditionTitle, prescription }) => {
  const medicineNames = prescription?.items.map(item => item.name) ?? [];
  const text = [title, conditionCode, conditionTitle, ...medicineNames].filter(Boolean).join(' ');
  return [...new Set(splitSearchWords(text).flatMap(listPrefixes))].slice(0, MAX_KEY_COUNT);
};

/** Returns whether each word of `searchText` starts a word of `record`. */
export const matchesSearchText = (record, searchText) =>
  splitSearchWords(searchText).every(word => record.searchKeys.includes(word));
