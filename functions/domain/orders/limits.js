import { HOUR_MS } from '../common/time.js';

export const MAX_CART_QUANTITY = 10;

/** Bounds the reads of a cart refresh and the writes of an order. */
export const MAX_CART_LINE_COUNT = 30;

/** An online order with no UTR is cancelled this long after the payment was requested. */
export const PAYMENT_TIMEOUT_MS = 2 * HOUR_MS;

export const MAX_NOTE_LENGTH = 200;
export const MAX_BATCH_NUMBER_LENGTH = 30;
