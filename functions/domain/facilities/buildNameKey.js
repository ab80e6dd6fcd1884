import { normalizeDigits } from '../common/normalize.js';

/** Returns the lower-case words of `name`, joined by single spaces, for sorting and comparing. */
export const buildNameKey = name =>
  normalizeDigits(name.toLowerCase())
    .replace(/[^a-z\d\u0900-\u09ff]+/g, ' ')
    .trim();
