import { DomainError } from '@kushal/domain/common/DomainError.js';

import { api } from './api.js';
import { createReadFn } from './createQueryFn.js';
import { listenWithBackoff } from './listenWithBackoff.js';

/**
 * Defines a query that follows `buildSource(argument, context)`, a Firestore query or document
 * reference, until its cache entry is removed. A missing document is null.
 *
 * One listener serves the first result and the later ones, so no document is read twice. After a
 * timeout the listener stays, and its first result replaces the error.
 */
export const defineLiveQuery = (builder, buildSource, options = {}) => {
  const stopFunctionsByStore = new WeakMap();

  const replaceListener = (services, argument, stopListening) => {
    if (!stopFunctionsByStore.has(services)) stopFunctionsByStore.set(services, new Map());
    const stopFunctions = stopFunctionsByStore.get(services);
    const key = JSON.stringify(argument);
    stopFunctions.get(key)?.();
    if (stopListening) stopFunctions.set(key, stopListening);
    else stopFunctions.delete(key);
  };

  const queryFn = async (arg, queryApi) => {
    const { dispatch, endpoint: endpointName, extra } = queryApi;
    let hasFirstOutcome = false;

    const readFirstResult = (argument, context) =>
      new Promise((resolve, reject) => {
        const stopListening = listenWithBackoff(buildSource(argument, context), {
          onData: value => {
            if (!hasFirstOutcome) resolve(value);
            else dispatch(api.util.upsertQueryEntries([{ endpointName, arg, value }]));
            hasFirstOutcome = true;
          },
          onOffline: () => reject(new DomainError('unreachable')),
          onError: error => {
            reject(error);
            if (error.code !== 'permission-denied') return;
            stopListening();
            // Only a failed request puts the cache entry into its error state.
            const refetchOptions = { subscribe: false, forceRefetch: true };
            if (hasFirstOutcome)
              dispatch(api.endpoints[endpointName].initiate(arg, refetchOptions));
          },
        });
        replaceListener(extra, argument, stopListening);
      });

    const outcome = await createReadFn(readFirstResult)(arg, queryApi);
    hasFirstOutcome = true;
    return outcome;
  };

  return builder.query({
    queryFn,
    onCacheEntryAdded: async (argument, { cacheEntryRemoved, extra }) => {
      await cacheEntryRemoved;
      replaceListener(extra, argument, null);
    },
    ...options,
  });
};
