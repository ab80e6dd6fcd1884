import { EMPTY_SCHEMA } from '@kushal/domain/common/schemaTypes.js';

import { createSessionToken } from './createSessionToken.js';

/** Issues a token with the caller's current role, after an approval, a grant or a demotion. */
export const refreshSession = {
  access: 'account',
  schema: EMPTY_SCHEMA,
  handle: ({ caller }, services) => createSessionToken(caller.id, services),
};
