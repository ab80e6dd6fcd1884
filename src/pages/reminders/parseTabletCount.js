import { normalizeDigits } from '@kushal/domain/common/normalize.js';

/** Returns the number in `text`, null when it is blank, or the text itself for the schema to refuse. */
export const parseTabletCount = text => {
  const digits = normalizeDigits(text).trim().replace(',', '.');
  if (digits === '') return null;
  return /^\d*\.?\d+$/.test(digits) ? Number(digits) : text;
};
