/** The fields that an operator or a price list sets. Every other field derives from them. */
const SOURCE_FIELDS = [
  'itemCode',
  'name',
  'category',
  'composition',
  'isCompositionComplete',
  'packLabel',
  'manufacturer',
  'supplierId',
  'rxRequired',
  'drugSchedule',
  'mrpPaise',
  'discountPct',
  'stock',
  'active',
];

const pickFields = (product, fieldNames) =>
  Object.fromEntries(fieldNames.map(fieldName => [fieldName, product[fieldName]]));

/**
 * Returns `{ before, after }` with the source fields that differ between two versions of a
 * product, or null when none does. `before` is null when `storedProduct` is.
 */
export const diffProducts = (storedProduct, product) => {
  const fieldNames = SOURCE_FIELDS.filter(name => storedProduct?.[name] !== product[name]);
  if (fieldNames.length === 0) return null;
  return {
    before: storedProduct && pickFields(storedProduct, fieldNames),
    after: pickFields(product, fieldNames),
  };
};

/** Returns whether `changedFields` can add a term to the search vocabulary, or remove one. */
export const changesVocabulary = changedFields =>
  ['name', 'composition', 'active'].some(fieldName => fieldName in changedFields);
