import { parseRupees } from '@kushal/domain/common/money.js';
import { collapseWhitespace, normalizeDigits } from '@kushal/domain/common/normalize.js';

const NEW_PRODUCT = {
  itemCode: null,
  name: '',
  category: 'medicine',
  composition: '',
  isCompositionComplete: true,
  packLabel: '',
  manufacturer: '',
  supplierId: null,
  rxRequired: true,
  drugSchedule: 'none',
  mrpPaise: null,
  discountPct: 0,
  stock: 0,
  active: true,
};

const CREATE_ONLY_FIELDS = ['itemCode', 'stock'];

/** Returns the number in a numeric input: 0 when it is blank, and null when it is malformed. */
export const parseCountInput = text => {
  const digits = normalizeDigits(text).trim();
  return /^\d*$/.test(digits) ? Number(digits) : null;
};

/** Returns the product form's values for `product`, or for a new product. */
export const toProductFormValues = (product = NEW_PRODUCT) => ({
  ...Object.fromEntries(Object.keys(NEW_PRODUCT).map(field => [field, product[field]])),
  itemCode: product.itemCode ?? '',
  mrpPaise: product.mrpPaise ? (product.mrpPaise / 100).toFixed(2) : '',
  discountPct: String(product.discountPct),
  stock: String(product.stock),
});

export const toProductData = values => ({
  ...values,
  itemCode: values.itemCode.trim() || null,
  name: collapseWhitespace(values.name),
  composition: collapseWhitespace(values.composition),
  packLabel: collapseWhitespace(values.packLabel),
  manufacturer: collapseWhitespace(values.manufacturer),
  mrpPaise: parseRupees(values.mrpPaise),
  discountPct: parseCountInput(values.discountPct),
  stock: parseCountInput(values.stock),
});

/** Returns the editable fields of `data` that differ from `product`. */
export const pickChangedFields = (product, data) =>
  Object.fromEntries(
    Object.entries(data).filter(
      ([field, value]) => !CREATE_ONLY_FIELDS.includes(field) && value !== product[field]
    )
  );
