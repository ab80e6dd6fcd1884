import { normalizeEmail, normalizePhoneNumber } from '../common/normalize.js';

/** Returns `{ kind, value }` for a mobile number (phone) or an address (email), otherwise null. */
export const normalizeIdentifier = text => {
  const phone = normalizePhoneNumber(text);
  if (phone) return { kind: 'phone', value: phone };
  const email = normalizeEmail(text);
  return email ? { kind: 'email', value: email } : null;
};
