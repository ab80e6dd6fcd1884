import { DRUG_SCHEDULES } from './drugSchedules.js';
import {
  MAX_CONFIRMATION_COUNT,
  MAX_DISCOUNT_PCT,
  MAX_IMPORT_BYTES,
  MAX_MRP_PAISE,
  MAX_STOCK,
  MAX_TEXT_LENGTHS,
  PRODUCT_CATEGORIES,
  STOCK_ADJUSTMENT_REASONS,
  SUPPLIER_KINDS,
} from './limits.js';
import {
  allowNull,
  BOOLEAN_SCHEMA,
  buildIntegerSchema,
  buildObjectSchema,
  buildOptionalTextSchema,
  buildTextSchema,
  ID_SCHEMA,
} from '../common/schemaTypes.js';

const MAX_FILE_NAME_LENGTH = 255;

const DISCOUNT_SCHEMA = {
  ...buildIntegerSchema(0, MAX_DISCOUNT_PCT),
  errorMessage: 'invalid_discount',
};
const STOCK_SCHEMA = { ...buildIntegerSchema(0, MAX_STOCK), errorMessage: 'invalid_stock' };

const buildNameSchema = maxLength => ({ ...buildTextSchema(maxLength), pattern: '\\S' });

/** Stock changes only by a difference, and an item code is a product's identity, so both are absent. */
const EDITABLE_PROPERTIES = {
  name: buildNameSchema(MAX_TEXT_LENGTHS.name),
  category: { enum: PRODUCT_CATEGORIES },
  composition: buildOptionalTextSchema(MAX_TEXT_LENGTHS.composition),
  isCompositionComplete: BOOLEAN_SCHEMA,
  packLabel: buildOptionalTextSchema(MAX_TEXT_LENGTHS.packLabel),
  manufacturer: buildOptionalTextSchema(MAX_TEXT_LENGTHS.manufacturer),
  supplierId: allowNull(ID_SCHEMA),
  rxRequired: BOOLEAN_SCHEMA,
  drugSchedule: { enum: DRUG_SCHEDULES },
  mrpPaise: { ...buildIntegerSchema(1, MAX_MRP_PAISE), errorMessage: 'invalid_mrp' },
  discountPct: DISCOUNT_SCHEMA,
  active: BOOLEAN_SCHEMA,
};

export const productFormSchema = buildObjectSchema({
  ...EDITABLE_PROPERTIES,
  itemCode: allowNull(buildNameSchema(MAX_TEXT_LENGTHS.itemCode)),
  stock: STOCK_SCHEMA,
});

export const updateProductSchema = buildObjectSchema({
  productId: ID_SCHEMA,
  changes: buildObjectSchema(EDITABLE_PROPERTIES, Object.keys(EDITABLE_PROPERTIES)),
});

export const stockAdjustmentFormSchema = buildObjectSchema({
  reason: { enum: [...new Set(Object.values(STOCK_ADJUSTMENT_REASONS).flat())] },
  difference: {
    ...buildIntegerSchema(-MAX_STOCK, MAX_STOCK),
    not: { const: 0 },
    errorMessage: 'invalid_stock_difference',
  },
});

export const adjustStockSchema = buildObjectSchema({
  ...stockAdjustmentFormSchema.properties,
  productId: ID_SCHEMA,
  idempotencyKey: ID_SCHEMA,
});

export const confirmCompositionsSchema = buildObjectSchema({
  productIds: {
    type: 'array',
    items: ID_SCHEMA,
    minItems: 1,
    maxItems: MAX_CONFIRMATION_COUNT,
    uniqueItems: true,
  },
});

export const supplierFormSchema = buildObjectSchema({
  name: buildNameSchema(MAX_TEXT_LENGTHS.supplierName),
  kind: { enum: SUPPLIER_KINDS },
  active: BOOLEAN_SCHEMA,
});

export const saveSupplierSchema = buildObjectSchema({
  ...supplierFormSchema.properties,
  supplierId: allowNull(ID_SCHEMA),
});

export const importOptionsFormSchema = buildObjectSchema({
  defaultStock: STOCK_SCHEMA,
  defaultDiscountPct: DISCOUNT_SCHEMA,
  confirmCompositions: BOOLEAN_SCHEMA,
});

export const previewPriceListSchema = buildObjectSchema({
  ...importOptionsFormSchema.properties,
  fileName: buildTextSchema(MAX_FILE_NAME_LENGTH),
  fileBase64: buildOptionalTextSchema(Math.ceil(MAX_IMPORT_BYTES / 3) * 4),
});

export const applyPriceListSchema = buildObjectSchema({ importId: ID_SCHEMA });
