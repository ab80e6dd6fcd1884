import {
  allowNull,
  buildIntegerSchema,
  buildObjectSchema,
  buildPatternSchema,
  buildTextSchema,
  ID_SCHEMA,
} from '../common/schemaTypes.js';
import {
  MAX_BATCH_NUMBER_LENGTH,
  MAX_CART_LINE_COUNT,
  MAX_CART_QUANTITY,
  MAX_NOTE_LENGTH,
} from './limits.js';

const NATURAL_NUMBER_SCHEMA = buildIntegerSchema(0, Number.MAX_SAFE_INTEGER);

const buildLinesSchema = (properties, minItems) => ({
  type: 'array',
  minItems,
  maxItems: MAX_CART_LINE_COUNT,
  items: buildObjectSchema({ productId: ID_SCHEMA, ...properties }),
});

export const utrFormSchema = buildObjectSchema({
  utr: buildPatternSchema('^\\d{12}$', 'invalid_utr'),
});

export const orderNoteFormSchema = buildObjectSchema({ note: buildTextSchema(MAX_NOTE_LENGTH) });

export const packingFormSchema = buildObjectSchema({
  batches: buildLinesSchema(
    {
      number: buildTextSchema(MAX_BATCH_NUMBER_LENGTH),
      expiry: buildPatternSchema('^20\\d{2}-(0[1-9]|1[0-2])$', 'invalid_expiry'),
    },
    0
  ),
});

export const placeOrderSchema = buildObjectSchema({
  idempotencyKey: ID_SCHEMA,
  lines: buildLinesSchema({ qty: buildIntegerSchema(1, MAX_CART_QUANTITY) }, 1),
  addressId: ID_SCHEMA,
  prescriptionRecordId: allowNull(ID_SCHEMA),
  payMethod: { enum: ['online', 'cod'] },
  expectedTotalPaise: NATURAL_NUMBER_SCHEMA,
});

export const buildPatientActionSchema = (properties = {}) =>
  buildObjectSchema({ orderId: ID_SCHEMA, ...properties });

/** `revision` is the revision of the order that the operator saw. */
export const buildOperatorActionSchema = (properties = {}) =>
  buildObjectSchema({ orderId: ID_SCHEMA, revision: NATURAL_NUMBER_SCHEMA, ...properties });
