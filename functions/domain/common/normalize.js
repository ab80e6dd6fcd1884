const BENGALI_ZERO = 0x09e6;
const DEVANAGARI_ZERO = 0x0966;

/** Separators that people type or paste inside numbers, with invisible formatting characters. */
const NUMBER_SEPARATORS = /[\s().\u200b-\u200f\u2010-\u2015\u202a-\u202e-]/g;

/** Replaces Bengali and Devanagari digits with 0-9. */
export const normalizeDigits = text =>
  text
    .replace(/[০-৯]/g, digit => digit.charCodeAt(0) - BENGALI_ZERO)
    .replace(/[०-९]/g, digit => digit.charCodeAt(0) - DEVANAGARI_ZERO);

/** Returns `text` with ASCII digits and without spaces, dots, dashes or brackets. */
export const compactNumber = text =>
  normalizeDigits(String(text ?? '')).replace(NUMBER_SEPARATORS, '');

/** Returns six ASCII digits, or null when `text` is not an Indian pin code. */
export const normalizePinCode = text => {
  const digits = compactNumber(text);
  return /^[1-9]\d{5}$/.test(digits) ? digits : null;
};

/** Returns an Indian mobile number in E.164, or null when `text` is not one. */
export const normalizePhoneNumber = text => {
  const match = compactNumber(text).match(/^(?:\+91|0091|91)?0?([6-9]\d{9})$/);
  return match ? `+91${match[1]}` : null;
};

/**
 * Returns a number that a clinic or facility answers, or null: a mobile or a landline with its
 * area code in E.164, a toll-free number, or a short code such as 102.
 */
export const normalizeContactNumber = text => {
  const digits = compactNumber(text);
  if (/^(?:1\d{2,3}|18[06]0\d{6,7})$/.test(digits)) return digits;
  const match = digits.match(/^(?:\+91|0091|91)?0?([1-9]\d{9})$/);
  return match ? `+91${match[1]}` : null;
};

/** Returns a lower-case e-mail address, or null when `text` is not one. */
export const normalizeEmail = text => {
  const email = String(text ?? '')
    .trim()
    .toLowerCase();
  const isValid = email.length <= 254 && /^[\w.+'%-]+@[a-z\d-]+(?:\.[a-z\d-]+)+$/.test(email);
  return isValid ? email : null;
};

/** Trims `text` and replaces each run of white space with one space. */
export const collapseWhitespace = text => text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
