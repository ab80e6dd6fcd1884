export const AUTH_STORAGE_KEY = 'firebase:authUser';

/**
 * Returns a Firebase Auth persistence over `storage`, so that a restart restores the sign-in as on
 * a phone. The SDK's Node build lacks `getReactNativePersistence`, whose interface this follows.
 */
export const createAuthPersistence = storage => {
  // The SDK's key contains the app's name, which differs for each launch in one test process.
  const getKey = key => (key.startsWith(AUTH_STORAGE_KEY) ? AUTH_STORAGE_KEY : key);
  const methods = {
    type: 'LOCAL',
    _isAvailable: async () => true,
    _set: (key, value) => storage.setItem(getKey(key), JSON.stringify(value)),
    _get: async key => JSON.parse(await storage.getItem(getKey(key))),
    _remove: key => storage.removeItem(getKey(key)),
    _addListener: () => {},
    _removeListener: () => {},
  };
  return class {
    constructor() {
      Object.assign(this, methods);
    }
  };
};
