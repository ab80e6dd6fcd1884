import { formatComposition } from '@kushal/domain/catalogue/composition.js';

import { buildSupplierId } from '../documentIds.js';

/** Returns the reason why a row's `fields` cannot create a product, or null when they can. */
export const findCreationError = ({ name, mrpPaise }) => {
  if (!name) return 'missing_name';
  return mrpPaise ? null : 'missing_mrp';
};

/** Returns the supplier that a row names. A new product falls back to its manufacturer. */
export const getRowSupplier = ({ supplierName, manufacturer }, isNewProduct) => {
  if (supplierName) return { name: supplierName, kind: 'supplier' };
  return isNewProduct && manufacturer ? { name: manufacturer, kind: 'manufacturer' } : null;
};

/** A list that may be truncated does not replace the confirmed composition that it begins. */
const keepsConfirmedComposition = (storedProduct, fields) =>
  fields.isCompositionComplete === false &&
  storedProduct.isCompositionComplete &&
  `${storedProduct.composition} + `
    .toLowerCase()
    .startsWith(`${formatComposition(fields.composition).toLowerCase()} + `);

/**
 * Returns the input of `buildProduct` for a row's `fields`, on top of `storedProduct`. With no
 * stored product, `defaults` supplies the `stock` and `discountPct` that the row lacks.
 */
export const mergeRowFields = ({ storedProduct, fields, defaults }) => {
  // A literal that starts with a spread gets a new V8 hidden class for each row: twice the memory.
  const merged = { supplierId: null, ...(storedProduct ?? defaults), ...fields };
  const supplier = getRowSupplier(fields, !storedProduct);
  if (supplier) merged.supplierId = buildSupplierId(supplier.name);
  if (storedProduct && keepsConfirmedComposition(storedProduct, fields)) {
    merged.composition = storedProduct.composition;
    merged.isCompositionComplete = true;
  }
  return merged;
};
