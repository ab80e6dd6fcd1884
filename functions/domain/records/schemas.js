import {
  allowNull,
  buildObjectSchema,
  buildTextSchema,
  DATE_SCHEMA,
  ID_SCHEMA,
} from '../common/schemaTypes.js';
import { RECORD_TYPES } from './buildRecord.js';
import { MAX_PAGE_COUNT } from './files.js';

export const MAX_TITLE_LENGTH = 100;

export const FILE_IDS_SCHEMA = {
  type: 'array',
  items: ID_SCHEMA,
  minItems: 1,
  maxItems: MAX_PAGE_COUNT,
};

export const recordFormSchema = buildObjectSchema({
  profileId: ID_SCHEMA,
  type: { enum: RECORD_TYPES },
  title: buildTextSchema(MAX_TITLE_LENGTH),
  date: DATE_SCHEMA,
  conditionCode: allowNull({ type: 'string', pattern: '^[A-Z]\\d{2}$' }),
});
