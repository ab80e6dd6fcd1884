import { EMPTY_SCHEMA } from '@kushal/domain/common/schemaTypes.js';
import { HOUR_MS } from '@kushal/domain/common/time.js';

const ACCOUNT_CALLABLE = {
  access: 'account',
  schema: EMPTY_SCHEMA,
  rateLimit: { limit: 10, windowMs: HOUR_MS },
};

/** Returns the callables that export and delete a user's data in each of `areas`. */
export const createUserDataCallables = areas => ({
  exportMyData: {
    ...ACCOUNT_CALLABLE,
    handle: async ({ caller }, services) => {
      const parts = await Promise.all(
        areas.map(area => area.exportUserData?.(caller.id, services))
      );
      return Object.assign({ exportedAt: services.clock.now() }, ...parts);
    },
  },

  deleteMyAccount: {
    ...ACCOUNT_CALLABLE,
    handle: async ({ caller }, services) => {
      // An area depends on the areas before it, so deletion runs in reverse and ends with account.
      for (const area of areas.toReversed()) await area.deleteUserData?.(caller.id, services);
    },
  },
});
