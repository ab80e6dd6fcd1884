import {
  BOOLEAN_SCHEMA,
  buildObjectSchema,
  buildTextSchema,
  ID_SCHEMA,
} from '../common/schemaTypes.js';

const PARTICIPANT_PROPERTIES = { patientUserId: ID_SCHEMA, doctorId: ID_SCHEMA };

export const participantsSchema = buildObjectSchema(PARTICIPANT_PROPERTIES);

export const blockSchema = buildObjectSchema({
  ...PARTICIPANT_PROPERTIES,
  isBlocked: BOOLEAN_SCHEMA,
});

export const chatReportFormSchema = buildObjectSchema({ reason: buildTextSchema(300) });

export const chatReportSchema = buildObjectSchema({
  ...PARTICIPANT_PROPERTIES,
  ...chatReportFormSchema.properties,
});

export const reportResolutionSchema = buildObjectSchema({
  reportId: ID_SCHEMA,
  resolution: { enum: ['dismissed', 'blocked'] },
});
