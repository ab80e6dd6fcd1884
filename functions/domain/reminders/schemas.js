import {
  allowNull,
  buildIntegerSchema,
  buildObjectSchema,
  buildTextSchema,
  DATE_SCHEMA,
  ID_SCHEMA,
  TIME_SCHEMA,
} from '../common/schemaTypes.js';
import {
  FOOD_TIMINGS,
  MAX_DOSE_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_TABLET_COUNT,
  MAX_TABLETS_PER_DOSE,
  MAX_TIME_COUNT,
  WEEKDAYS,
} from './limits.js';

const TABLET_COUNT_SCHEMA = {
  type: 'number',
  minimum: 0,
  maximum: MAX_TABLET_COUNT,
  errorMessage: 'invalid_tablet_count',
};

export const tabletCountFormSchema = buildObjectSchema({ tabletCount: TABLET_COUNT_SCHEMA });

export const reminderFormSchema = buildObjectSchema({
  profileId: ID_SCHEMA,
  label: buildTextSchema(MAX_LABEL_LENGTH),
  productId: allowNull(ID_SCHEMA),
  form: allowNull(buildTextSchema(30)),
  dose: buildTextSchema(MAX_DOSE_LENGTH),
  foodTiming: { enum: FOOD_TIMINGS },
  times: {
    type: 'array',
    items: TIME_SCHEMA,
    minItems: 1,
    maxItems: MAX_TIME_COUNT,
    uniqueItems: true,
    errorMessage: { minItems: 'no_dose_time', uniqueItems: 'duplicate_dose_time' },
  },
  days: {
    type: 'array',
    items: buildIntegerSchema(0, 6),
    minItems: 1,
    maxItems: WEEKDAYS.length,
    uniqueItems: true,
    errorMessage: { minItems: 'no_dose_day' },
  },
  startDate: DATE_SCHEMA,
  endDate: allowNull(DATE_SCHEMA),
  tabletCount: allowNull(TABLET_COUNT_SCHEMA),
  tabletsPerDose: {
    type: 'number',
    minimum: 0.25,
    maximum: MAX_TABLETS_PER_DOSE,
    errorMessage: 'invalid_tablets_per_dose',
  },
});
