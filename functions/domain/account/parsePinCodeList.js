import { normalizeDigits, normalizePinCode } from '../common/normalize.js';

/** Splits a typed or pasted list into its distinct pin codes and its other entries. */
export const parsePinCodeList = text => {
  const entries = normalizeDigits(text)
    .replace(/\b(\d{3})[ -](\d{3})\b/g, '$1$2')
    .split(/[\s,;|/]+/)
    .filter(Boolean);
  return {
    pinCodes: [...new Set(entries.map(normalizePinCode).filter(Boolean))],
    invalidEntries: entries.filter(entry => !normalizePinCode(entry)),
  };
};
