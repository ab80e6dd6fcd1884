import { createHmac } from 'node:crypto';

/** Hashes a code, an identifier or an IP address, so that the database never holds the value. */
export const computeKeyedHash = (text, { config }) =>
  createHmac('sha256', config.signInSecret).update(text).digest('hex');
