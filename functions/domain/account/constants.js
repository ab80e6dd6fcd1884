import { MINUTE_MS, SECOND_MS } from '../common/time.js';

export const FAMILY_RELATIONS = ['child', 'parent', 'spouse', 'other'];
export const SEXES = ['female', 'male', 'other'];

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const RESEND_DELAY_MS = 30 * SECOND_MS;

export const MAX_PIN_CODES_PER_SAVE = 400;
