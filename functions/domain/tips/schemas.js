import { buildObjectSchema, buildTextSchema } from '../common/schemaTypes.js';
import { TIP_TOPICS } from './topics.js';

export const tipFormSchema = buildObjectSchema({
  topic: { enum: TIP_TOPICS },
  title: buildTextSchema(120),
  body: buildTextSchema(6000),
  doctorNote: buildTextSchema(600),
});
