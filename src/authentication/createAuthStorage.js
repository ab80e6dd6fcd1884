import { validateAuthUser } from '../generated/storedStateValidators.js';

/**
 * Adapts `storage` for Firebase Auth's persistence. Auth never finishes its initialisation after
 * a failed write or an unreadable user, so here neither is an error: the sign-in then lasts until
 * the app closes, or the user signs in again.
 */
export const createAuthStorage = storage => ({
  getItem: async key => {
    try {
      const text = await storage.getItem(key);
      return validateAuthUser(JSON.parse(text)) ? text : null;
    } catch {
      return null;
    }
  },
  setItem: (key, text) => storage.setItem(key, text).catch(() => {}),
  removeItem: key => storage.removeItem(key),
});
