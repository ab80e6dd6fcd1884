export const PRODUCT_CATEGORIES = ['medicine', 'health', 'cosmetic', 'equipment'];
export const SUPPLIER_KINDS = ['manufacturer', 'supplier', 'pharmacy'];

export const MAX_TEXT_LENGTHS = {
  itemCode: 40,
  name: 150,
  composition: 500,
  packLabel: 80,
  manufacturer: 100,
  supplierName: 100,
};

export const MAX_MRP_PAISE = 100000000;
export const MAX_DISCOUNT_PCT = 90;
export const MAX_STOCK = 1000000;

/** The operator's low-stock list holds active products with at most this many packs. */
export const LOW_STOCK_THRESHOLD = 10;

export const MAX_CONFIRMATION_COUNT = 100;

/** Limits of an import from the phone. */
export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 10000;

/** A preview lists this many of the new, the changed and the refused rows. */
export const PREVIEW_ROW_COUNT = 100;

export const STOCK_ADJUSTMENT_REASONS = {
  add: ['received', 'returned', 'recount'],
  remove: ['damaged', 'expired', 'recount'],
};
