import {
  BOOLEAN_SCHEMA,
  buildIntegerSchema,
  buildObjectSchema,
  buildOptionalTextSchema,
  buildTextSchema,
  CONTACT_NUMBER_SCHEMA,
  ID_SCHEMA,
  LATITUDE_SCHEMA,
  LONGITUDE_SCHEMA,
  TIME_SCHEMA,
} from '../common/schemaTypes.js';
import { FACILITY_LIMITS, MAX_IMPORT_BYTES } from './limits.js';
import { FACILITY_TYPES, PRICE_BANDS } from './vocabulary.js';

const TAGS_SCHEMA = {
  type: 'array',
  maxItems: FACILITY_LIMITS.tagCount,
  items: buildTextSchema(FACILITY_LIMITS.tagLength),
};

const PERIOD_SCHEMA = buildObjectSchema({
  weekdays: { type: 'array', minItems: 1, maxItems: 7, items: buildIntegerSchema(0, 6) },
  opensAt: TIME_SCHEMA,
  closesAt: TIME_SCHEMA,
});

export const facilityFormSchema = buildObjectSchema({
  type: { enum: FACILITY_TYPES },
  name: buildTextSchema(FACILITY_LIMITS.nameLength),
  address: buildOptionalTextSchema(FACILITY_LIMITS.addressLength),
  phone: CONTACT_NUMBER_SCHEMA,
  lat: { ...LATITUDE_SCHEMA, errorMessage: 'invalid_coordinate' },
  lng: { ...LONGITUDE_SCHEMA, errorMessage: 'invalid_coordinate' },
  open24h: BOOLEAN_SCHEMA,
  hours: {
    type: 'array',
    maxItems: FACILITY_LIMITS.periodCount,
    items: PERIOD_SCHEMA,
    errorMessage: 'invalid_hours',
  },
  specializations: TAGS_SCHEMA,
  services: TAGS_SCHEMA,
  priceBand: { enum: [...PRICE_BANDS, null] },
});

export const saveFacilitySchema = buildObjectSchema({
  facilityId: ID_SCHEMA,
  fields: facilityFormSchema,
});

export const setFacilityVerificationSchema = buildObjectSchema({
  facilityId: ID_SCHEMA,
  verification: { enum: ['verified', 'rejected'] },
});

export const importFacilitiesSchema = buildObjectSchema({
  fileBase64: buildOptionalTextSchema(Math.ceil(MAX_IMPORT_BYTES / 3) * 4),
  isDryRun: BOOLEAN_SCHEMA,
});
