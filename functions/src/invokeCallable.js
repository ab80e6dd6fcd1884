import { DomainError } from '@kushal/domain/common/DomainError.js';
import { MINUTE_MS } from '@kushal/domain/common/time.js';

import { CALLABLES } from './areas.js';
import { assertValid } from './common/assertValid.js';
import { authorizeCaller } from './common/authorizeCaller.js';
import { consumeRateLimit } from './common/consumeRateLimit.js';

/** Applies to each user and callable. A public callable limits its callers itself. */
export const DEFAULT_RATE_LIMIT = { limit: 120, windowMs: MINUTE_MS };

/** Checks the caller's role, `data` and the rate limit, then runs the callable `name`. */
export const invokeCallable = async ({ name, data, auth, ipAddress }, services) => {
  if (!Object.hasOwn(CALLABLES, name)) throw new DomainError('not_found');
  const { access, schema, rateLimit = DEFAULT_RATE_LIMIT, handle } = CALLABLES[name];

  const caller = await authorizeCaller({ access, auth }, services);
  assertValid(schema, data);
  if (caller) {
    const key = `${name}_${caller.id}`;
    const isWithinLimit = await consumeRateLimit(
      { key, userId: caller.id, ...rateLimit },
      services
    );
    if (!isWithinLimit) throw new DomainError('rate_limited');
  }
  return handle({ caller, data, ipAddress }, services);
};
