import { DomainError } from '@kushal/domain/common/DomainError.js';
import { MINUTE_MS } from '@kushal/domain/common/time.js';

import { CALLABLES } from './areas.js';
import { assertValid } from './common/assertValid.js';
import { authorizeCaller } from './common/authorizeCaller.js';
import { computeKeyedHash } from './common/computeKeyedHash.js';
import { consumeRateLimit } from './common/consumeRateLimit.js';

/** A limit counts one callable's calls for each user, or for each IP address when it is public. */
export const DEFAULT_RATE_LIMIT = { limit: 120, windowMs: MINUTE_MS };

/** Checks the caller's role, `data` and the rate limit, then runs the callable `name`. */
export const invokeCallable = async ({ name, data, auth, ipAddress }, services) => {
  if (!Object.hasOwn(CALLABLES, name)) throw new DomainError('not_found');
  const { access, schema, rateLimit = DEFAULT_RATE_LIMIT, handle } = CALLABLES[name];

  const caller = await authorizeCaller({ access, auth }, services);
  assertValid(schema, data);
  const key = `${name}_${caller?.id ?? computeKeyedHash(ipAddress, services)}`;
  const isWithinLimit = await consumeRateLimit({ key, userId: caller?.id, ...rateLimit }, services);
  if (!isWithinLimit) throw new DomainError('rate_limited');
  return handle({ caller, data }, services);
};
