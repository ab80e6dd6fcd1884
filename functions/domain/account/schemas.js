import {
  allowNull,
  buildObjectSchema,
  buildPatternSchema,
  buildTextSchema,
  DATE_SCHEMA,
  MOBILE_NUMBER_SCHEMA,
  PIN_CODE_SCHEMA,
} from '../common/schemaTypes.js';
import { FAMILY_RELATIONS, SEXES, SIGN_IN_CODE_LENGTH } from './constants.js';

const NAME_SCHEMA = buildTextSchema(80);

export const IDENTIFIER_SCHEMA = buildTextSchema(300);

export const SIGN_IN_CODE_SCHEMA = buildPatternSchema(
  `^\\d{${SIGN_IN_CODE_LENGTH}}$`,
  'invalid_code'
);

export const signUpFormSchema = buildObjectSchema({ name: NAME_SCHEMA });

export const profileFormSchema = buildObjectSchema({
  name: NAME_SCHEMA,
  dob: allowNull(DATE_SCHEMA),
  relation: { enum: ['self', ...FAMILY_RELATIONS] },
  sex: { enum: [...SEXES, null] },
});

export const addressFormSchema = buildObjectSchema({
  label: buildTextSchema(30),
  line: buildTextSchema(200),
  pinCode: PIN_CODE_SCHEMA,
  phone: MOBILE_NUMBER_SCHEMA,
});
