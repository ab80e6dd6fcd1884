import { LANGUAGES } from './languages.js';

/** Builds the schema of a closed object. Every property is required unless in `optionalKeys`. */
export const buildObjectSchema = (properties, optionalKeys = []) => ({
  type: 'object',
  properties,
  required: Object.keys(properties).filter(key => !optionalKeys.includes(key)),
  additionalProperties: false,
});

/** Builds the schema of a non-empty string of at most `maxLength` characters. */
export const buildTextSchema = maxLength => ({ type: 'string', minLength: 1, maxLength });

/** Builds the schema of a string that may be empty. */
export const buildOptionalTextSchema = maxLength => ({ type: 'string', maxLength });

export const buildIntegerSchema = (minimum, maximum) => ({ type: 'integer', minimum, maximum });

/** Builds the schema of a string that matches `pattern`; a mismatch is reported as `reason`. */
export const buildPatternSchema = (pattern, reason) => ({
  type: 'string',
  pattern,
  errorMessage: reason,
});

export const allowNull = schema => ({ ...schema, nullable: true });

export const ID_SCHEMA = { type: 'string', pattern: '^[A-Za-z0-9][A-Za-z0-9_-]{0,199}$' };
export const BOOLEAN_SCHEMA = { type: 'boolean' };
export const EMPTY_SCHEMA = buildObjectSchema({});
export const LANGUAGE_SCHEMA = { enum: LANGUAGES };
export const LATITUDE_SCHEMA = { type: 'number', minimum: -90, maximum: 90 };
export const LONGITUDE_SCHEMA = { type: 'number', minimum: -180, maximum: 180 };
export const PIN_CODE_SCHEMA = buildPatternSchema('^[1-9]\\d{5}$', 'invalid_pin_code');
export const MOBILE_NUMBER_SCHEMA = buildPatternSchema('^\\+91[6-9]\\d{9}$', 'invalid_mobile');
export const CONTACT_NUMBER_SCHEMA = buildPatternSchema(
  '^(\\+91\\d{10}|1\\d{2,10})$',
  'invalid_contact_number'
);
export const TIME_SCHEMA = buildPatternSchema('^([01]\\d|2[0-3]):[0-5]\\d$', 'invalid_time');
export const DATE_SCHEMA = buildPatternSchema(
  '^\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])$',
  'invalid_date'
);
