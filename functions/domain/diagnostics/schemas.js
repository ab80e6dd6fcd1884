import {
  allowNull,
  BOOLEAN_SCHEMA,
  buildIntegerSchema,
  buildObjectSchema,
  buildOptionalTextSchema,
  buildTextSchema,
  DATE_SCHEMA,
  ID_SCHEMA,
  TIME_SCHEMA,
} from '../common/schemaTypes.js';
import { FILE_IDS_SCHEMA } from '../records/schemas.js';
import { OPEN_STATUSES } from './labRequestRules.js';
import {
  MAX_CANCELLATION_REASON_LENGTH,
  MAX_PREPARATION_LENGTH,
  MAX_TEST_NAME_LENGTH,
  MAX_TEST_PRICE_PAISE,
} from './limits.js';

const PRICE_SCHEMA = {
  ...buildIntegerSchema(1, MAX_TEST_PRICE_PAISE),
  errorMessage: 'invalid_test_price',
};

export const labTestFormSchema = buildObjectSchema({
  name: buildTextSchema(MAX_TEST_NAME_LENGTH),
  pricePaise: PRICE_SCHEMA,
  preparation: buildOptionalTextSchema(MAX_PREPARATION_LENGTH),
  homeCollection: BOOLEAN_SCHEMA,
  active: BOOLEAN_SCHEMA,
});

export const saveLabTestSchema = buildObjectSchema({
  testId: ID_SCHEMA,
  facilityId: ID_SCHEMA,
  fields: labTestFormSchema,
});

export const labVisitFormSchema = buildObjectSchema({
  profileId: ID_SCHEMA,
  date: DATE_SCHEMA,
  homeCollection: BOOLEAN_SCHEMA,
  addressId: allowNull(ID_SCHEMA),
});

export const requestLabVisitSchema = buildObjectSchema({
  ...labVisitFormSchema.properties,
  requestId: ID_SCHEMA,
  testId: ID_SCHEMA,
  expectedPricePaise: PRICE_SCHEMA,
});

export const labRequestIdSchema = buildObjectSchema({ requestId: ID_SCHEMA });

export const labScheduleFormSchema = buildObjectSchema({ date: DATE_SCHEMA, time: TIME_SCHEMA });

export const scheduleLabRequestSchema = buildObjectSchema({
  ...labScheduleFormSchema.properties,
  requestId: ID_SCHEMA,
  expectedStatus: { enum: OPEN_STATUSES },
});

export const declineLabRequestSchema = buildObjectSchema({
  requestId: ID_SCHEMA,
  reason: buildTextSchema(MAX_CANCELLATION_REASON_LENGTH),
});

export const attachLabReportSchema = buildObjectSchema({
  requestId: ID_SCHEMA,
  fileIds: FILE_IDS_SCHEMA,
});
