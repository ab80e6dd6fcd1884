import { HOUR_MS } from '../common/time.js';

export const MAX_CART_QUANTITY = 10;

/** A cart's products are read with one `in` query, which takes at most 30 values. */
export const MAX_CART_LINE_COUNT = 30;

/** An online order with no UTR is cancelled this long after the payment was requested. */
export const PAYMENT_TIMEOUT_MS = 2 * HOUR_MS;

export const MAX_NOTE_LENGTH = 200;
export const MAX_BATCH_NUMBER_LENGTH = 30;
