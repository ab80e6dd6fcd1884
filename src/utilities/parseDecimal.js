import { normalizeDigits } from '@kushal/domain/common/normalize.js';

/** Returns the number in typed `text`, or null unless it is a plain, unsigned decimal. */
export const parseDecimal = text => {
  const digits = normalizeDigits(text).trim();
  return /^\d*\.?\d+$/.test(digits) ? Number(digits) : null;
};
