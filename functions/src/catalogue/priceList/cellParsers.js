import {
  MAX_DISCOUNT_PCT,
  MAX_MRP_PAISE,
  MAX_STOCK,
  MAX_TEXT_LENGTHS,
} from '@kushal/domain/catalogue/limits.js';
import { memoize } from '@kushal/domain/common/memoize.js';
import { parseRupees } from '@kushal/domain/common/money.js';
import { collapseWhitespace, normalizeDigits } from '@kushal/domain/common/normalize.js';

const YES_WORDS = ['yes', 'y', 'true', '1'];
const NO_WORDS = ['no', 'n', 'false', '0'];

const createWordParser = entries => {
  const valueByWord = new Map(
    entries.flatMap(([value, words]) => words.map(word => [word, value]))
  );
  return memoize(text => valueByWord.get(text.toLowerCase().replace(/[\s.-]/g, '')) ?? null);
};

const createBooleanParser = (trueWords, falseWords) =>
  createWordParser([
    [true, [...YES_WORDS, ...trueWords]],
    [false, [...NO_WORDS, ...falseWords]],
  ]);

const createTextParser = field => text =>
  text.length <= MAX_TEXT_LENGTHS[field] ? collapseWhitespace(text) : null;

const parseWholeNumber = (text, maximum) => {
  const digits = normalizeDigits(text).replace(/\.0{1,2}$/, '');
  if (!/^(?:\d+|\d{1,3}(?:,\d{2})*(?:,\d{3})+)$/.test(digits)) return null;
  const number = Number(digits.replace(/,/g, ''));
  return number <= maximum ? number : null;
};

/** A third decimal is refused, because "1.055" may mean 1,055. */
const parseMrp = text => {
  const paise = /\d\.\d\d0*[1-9]/.test(text) ? null : parseRupees(text);
  return paise > 0 && paise <= MAX_MRP_PAISE ? paise : null;
};

/** A spreadsheet shows a long numeric code as "8.9E+12", which loses its digits. */
const parseItemCode = text =>
  /^\d(?:\.\d+)?e\+\d+$/i.test(text) || text.length > MAX_TEXT_LENGTHS.itemCode
    ? null
    : text.toUpperCase();

const parseCategory = createWordParser([
  ['medicine', ['medicine', 'medicines', 'drug', 'drugs', 'pharma', 'allopathy']],
  ['health', ['health', 'healthcare', 'healthcareproduct', 'healthcareproducts', 'wellness']],
  ['cosmetic', ['cosmetic', 'cosmetics', 'personalcare']],
  ['equipment', ['equipment', 'device', 'devices', 'surgical', 'surgicals']],
]);

const parseSchedule = createWordParser([
  ['none', ['none', 'otc', 'no', 'nonscheduled']],
  ['H', ['h', 'schh', 'scheduleh']],
  ['H1', ['h1', 'schh1', 'scheduleh1']],
  ['X', ['x', 'schx', 'schedulex']],
  ['narcotic', ['narcotic', 'ndps', 'nrx']],
]);

/** Each field's `parse(text)` returns its value, or null, which is reported as `reason`. */
export const CELL_PARSERS = {
  itemCode: { parse: parseItemCode, reason: 'invalid_item_code' },
  ...Object.fromEntries(
    ['name', 'composition', 'packLabel', 'manufacturer', 'supplierName'].map(field => [
      field,
      { parse: createTextParser(field), reason: 'text_too_long' },
    ])
  ),
  category: { parse: parseCategory, reason: 'invalid_category' },
  mrpPaise: { parse: memoize(parseMrp), reason: 'invalid_mrp' },
  discountPct: {
    parse: text => parseWholeNumber(text.replace(/\s*%$/, ''), MAX_DISCOUNT_PCT),
    reason: 'invalid_discount',
  },
  stock: { parse: text => parseWholeNumber(text, MAX_STOCK), reason: 'invalid_stock' },
  rxRequired: {
    parse: createBooleanParser(['rx', 'required'], ['otc', 'notrequired']),
    reason: 'invalid_yes_no',
  },
  drugSchedule: { parse: parseSchedule, reason: 'invalid_schedule' },
  active: {
    parse: createBooleanParser(['active'], ['inactive', 'discontinued']),
    reason: 'invalid_yes_no',
  },
  discontinued: {
    parse: createBooleanParser(['discontinued'], ['active']),
    reason: 'invalid_yes_no',
  },
};
