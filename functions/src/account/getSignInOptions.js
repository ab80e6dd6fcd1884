import { EMPTY_SCHEMA } from '@kushal/domain/common/schemaTypes.js';

export const getSignInOptions = {
  access: 'public',
  schema: EMPTY_SCHEMA,
  handle: async (request, { smsGateway }) => ({ isSmsEnabled: Boolean(smsGateway) }),
};
