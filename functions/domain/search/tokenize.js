import { normalizeDigits } from '../common/normalize.js';

/** A code such as b12, a Latin word, a number, or a word in Devanagari or Bengali. */
const TOKEN_PATTERN = /\b[a-z]\d+\b|[a-z]+|\d+(?:\.\d+)?|[\u0900-\u0963\u0980-\u09e3]+/g;
const IGNORED_CHARACTERS = /['\u2019\u200c\u200d]|[\u0300-\u036f]/g;
const UNITS = new Set(['mg', 'mcg', 'gm', 'ml', 'iu', 'na']);

/** Splits a name or a query into lower-case words and numbers, without units. */
export const tokenize = text => {
  const normalizedText = normalizeDigits(text.normalize('NFD').toLowerCase())
    .replace(IGNORED_CHARACTERS, '')
    .replace(/\bw\/[wv]\b|\bv\/v\b/g, '');
  return (normalizedText.match(TOKEN_PATTERN) ?? []).filter(token => !UNITS.has(token));
};

export const isNumber = token => /^\d/.test(token);
