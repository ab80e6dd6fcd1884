import {
  allowNull,
  BOOLEAN_SCHEMA,
  buildIntegerSchema,
  buildObjectSchema,
  buildTextSchema,
  CONTACT_NUMBER_SCHEMA,
  DATE_SCHEMA,
  ID_SCHEMA,
  LATITUDE_SCHEMA,
  LONGITUDE_SCHEMA,
  PIN_CODE_SCHEMA,
  TIME_SCHEMA,
} from '../common/schemaTypes.js';
import { SLOT_DURATIONS_MIN } from './schedule.js';
import { SPECIALIZATIONS } from './specializations.js';

const MAX_FEE_PAISE = 2000000;

const buildListSchema = (items, maxItems) => ({ type: 'array', items, maxItems });

export const MODE_SCHEMA = { enum: ['clinic', 'video'] };
export const INSTANT_SCHEMA = buildIntegerSchema(0, 4102444800000);
export const REASON_SCHEMA = buildTextSchema(300);

/** An operator verifies these fields, so a change to one needs a new application. */
export const credentialsFormSchema = buildObjectSchema({
  name: buildTextSchema(80),
  specialization: { enum: SPECIALIZATIONS, errorMessage: 'specialization_required' },
  qualifications: buildTextSchema(120),
  council: buildTextSchema(60),
  regNumber: buildTextSchema(30),
});

/** A verified doctor changes these fields without a new application. */
export const clinicFormSchema = buildObjectSchema({
  clinicAddress: buildTextSchema(200),
  clinicLocality: buildTextSchema(40),
  clinicPinCode: PIN_CODE_SCHEMA,
  clinicPhone: CONTACT_NUMBER_SCHEMA,
  feePaise: { ...buildIntegerSchema(0, MAX_FEE_PAISE), errorMessage: 'invalid_fee' },
  lat: LATITUDE_SCHEMA,
  lng: LONGITUDE_SCHEMA,
});

/** With `certificateFileIds` empty, a resubmission keeps the previous certificate. */
export const applicationSchema = buildObjectSchema({
  credentials: credentialsFormSchema,
  clinic: clinicFormSchema,
  certificateFileIds: { ...buildListSchema(ID_SCHEMA, 10), uniqueItems: true },
});

const SESSION_PROPERTIES = {
  startTime: TIME_SCHEMA,
  endTime: TIME_SCHEMA,
  durationMin: { enum: SLOT_DURATIONS_MIN },
  mode: MODE_SCHEMA,
  emergency: BOOLEAN_SCHEMA,
};

/** The form has either `weekdays` or a `date`. */
export const sessionFormSchema = buildObjectSchema(
  {
    ...SESSION_PROPERTIES,
    weekdays: { ...buildListSchema(buildIntegerSchema(0, 6), 7), minItems: 1 },
    date: DATE_SCHEMA,
  },
  ['weekdays', 'date']
);

const weeklySessionSchema = buildObjectSchema({
  weekday: buildIntegerSchema(0, 6),
  ...SESSION_PROPERTIES,
});

const extraSessionSchema = buildObjectSchema({
  kind: { const: 'extra' },
  date: DATE_SCHEMA,
  ...SESSION_PROPERTIES,
});

export const leaveFormSchema = buildObjectSchema({
  kind: { const: 'leave' },
  date: DATE_SCHEMA,
  endDate: DATE_SCHEMA,
  startTime: allowNull(TIME_SCHEMA),
  endTime: allowNull(TIME_SCHEMA),
});

/** The two id lists are the doctor's answer to `appointments_affected`. */
export const scheduleChangeSchema = buildObjectSchema(
  {
    template: buildListSchema(weeklySessionSchema, 56),
    exceptions: buildListSchema({ anyOf: [leaveFormSchema, extraSessionSchema] }, 60),
    keptAppointmentIds: buildListSchema(ID_SCHEMA, 800),
    cancelledAppointmentIds: buildListSchema(ID_SCHEMA, 800),
  },
  ['keptAppointmentIds', 'cancelledAppointmentIds']
);
