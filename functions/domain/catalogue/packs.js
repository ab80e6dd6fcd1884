import { memoize } from '../common/memoize.js';
import { collapseWhitespace, normalizeDigits } from '../common/normalize.js';

/** Each measure's pack unit, and its size in that unit. */
const MEASURES = {
  ml: ['ml', 1],
  l: ['ml', 1000],
  ltr: ['ml', 1000],
  litre: ['ml', 1000],
  g: ['g', 1],
  gm: ['g', 1],
  gms: ['g', 1],
  kg: ['g', 1000],
  mdi: ['dose', 1],
  doses: ['dose', 1],
};

/** A strength in a pack label, as in "vial of 500 mg", is not a size. */
const STRENGTH_UNITS = ['mg', 'mcg', 'µcg', 'iu', 'lb'];

const QUANTITY = /(\d+(?:\.\d+)?(?: ?[x*×] ?\d+(?:\.\d+)?)*) ?([a-zµ]*)/;

/** Matches a count with no words, such as "1*10", "10x15" or "15's". */
const BARE_COUNT = /^(?:1 ?[x*×] ?)?(\d+(?: ?[x*×] ?\d+)*) ?(?:['’`]?s)?$/i;

const NO_QUANTITY = { packSize: null, measure: null };

const parseQuantity = memoize(packLabel => {
  const match = collapseWhitespace(normalizeDigits(packLabel)).toLowerCase().match(QUANTITY);
  if (!match || STRENGTH_UNITS.includes(match[2])) return NO_QUANTITY;
  const [measure, factor] = Object.hasOwn(MEASURES, match[2]) ? MEASURES[match[2]] : [null, 1];
  const size = match[1].split(/[x*×]/).reduce((total, count) => total * Number(count), factor);
  const isValid = size > 0 && Number.isFinite(size);
  return isValid ? { packSize: Number(size.toPrecision(8)), measure } : NO_QUANTITY;
});

/**
 * Returns `{ packSize, packUnit }` for a label such as "1*10", "15's" or "bottle of 60 ml".
 * `packUnit` is tablet, capsule, ml, g, dose or unit. Both are null when the label has no size.
 */
export const parsePack = ({ packLabel, form }) => {
  const { packSize, measure } = parseQuantity(packLabel);
  if (packSize === null) return { packSize, packUnit: null };
  const countUnit = form === 'tablet' || form === 'capsule' ? form : 'unit';
  return { packSize, packUnit: measure ?? countUnit };
};

/** Rewrites a distributor's shorthand for patients: "1*10" and "10's" become "Pack of 10". */
export const formatPackLabel = memoize(packLabel => {
  const label = collapseWhitespace(normalizeDigits(packLabel));
  const count = label.match(BARE_COUNT)?.[1];
  if (count) return `Pack of ${count.replace(/ ?[x*×] ?/gi, ' × ')}`;
  return label.charAt(0).toUpperCase() + label.slice(1);
});
