import {
  allowNull,
  buildIntegerSchema,
  buildObjectSchema,
  buildOptionalTextSchema,
  buildTextSchema,
  ID_SCHEMA,
  TIME_SCHEMA,
} from '../common/schemaTypes.js';

export const DOSE_UNITS = [
  'tablet',
  'capsule',
  'ml',
  'drop',
  'puff',
  'unit',
  'sachet',
  'application',
];
export const FOOD_TIMINGS = ['before', 'after', 'any'];
export const MAX_ITEM_COUNT = 15;
const MAX_TIME_COUNT = 6;
export const MAX_MEDICINE_NAME_LENGTH = 200;
export const MAX_ADVICE_LENGTH = 1000;

export const prescriptionItemFormSchema = buildObjectSchema({
  productId: allowNull(ID_SCHEMA),
  name: buildTextSchema(MAX_MEDICINE_NAME_LENGTH),
  doseAmount: { type: 'number', minimum: 0.25, maximum: 100, errorMessage: 'invalid_dose' },
  doseUnit: { enum: DOSE_UNITS },
  times: {
    type: 'array',
    items: TIME_SCHEMA,
    minItems: 1,
    maxItems: MAX_TIME_COUNT,
    uniqueItems: true,
    errorMessage: 'invalid_dose_times',
  },
  foodTiming: { enum: FOOD_TIMINGS },
  dayCount: { ...buildIntegerSchema(1, 365), errorMessage: 'invalid_day_count' },
});

export const prescriptionFormSchema = buildObjectSchema({
  items: {
    type: 'array',
    items: prescriptionItemFormSchema,
    minItems: 1,
    maxItems: MAX_ITEM_COUNT,
    errorMessage: { minItems: 'medicines_required' },
  },
  advice: buildOptionalTextSchema(MAX_ADVICE_LENGTH),
});

/** The client chooses `recordId`, so that a retry stores one prescription. */
export const writePrescriptionSchema = buildObjectSchema({
  ...prescriptionFormSchema.properties,
  recordId: { ...ID_SCHEMA, maxLength: 64 },
  appointmentId: ID_SCHEMA,
});
