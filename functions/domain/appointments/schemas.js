import {
  buildIntegerSchema,
  buildObjectSchema,
  buildOptionalTextSchema,
  ID_SCHEMA,
} from '../common/schemaTypes.js';
import { INSTANT_SCHEMA, MODE_SCHEMA } from '../doctors/schemas.js';

export const SLOT_PROPERTIES = { start: INSTANT_SCHEMA, mode: MODE_SCHEMA };

export const bookingFormSchema = buildObjectSchema({
  profileId: ID_SCHEMA,
  reason: buildOptionalTextSchema(300),
});

export const bookingSchema = buildObjectSchema({
  ...bookingFormSchema.properties,
  ...SLOT_PROPERTIES,
  doctorId: ID_SCHEMA,
  idempotencyKey: ID_SCHEMA,
});

export const reviewFormSchema = buildObjectSchema({
  stars: { ...buildIntegerSchema(1, 5), errorMessage: 'stars_required' },
  text: buildOptionalTextSchema(500),
});

export const reviewSchema = buildObjectSchema({
  ...reviewFormSchema.properties,
  appointmentId: ID_SCHEMA,
});
