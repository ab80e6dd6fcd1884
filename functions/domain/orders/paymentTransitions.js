/** Each transition returns the fields of the order that change, or throws a DomainError. */
import { PAYMENT_TIMEOUT_MS } from './limits.js';
import {
  assertAllowed,
  canMatchPayment,
  canRecordCash,
  canSubmitUtr,
  isAwaitingPayment,
  isOpen,
} from './orderState.js';

/** A submitted UTR can be corrected until an operator matches it. */
export const submitUtr = (order, { utr }) => {
  assertAllowed(canSubmitUtr(order));
  return {
    paymentStatus: 'submitted',
    paymentRef: utr,
    rejectedPaymentRef: null,
    paymentDueAt: null,
  };
};

export const switchToCash = order => {
  assertAllowed(isAwaitingPayment(order));
  return { payMethod: 'cod', rejectedPaymentRef: null, paymentDueAt: null };
};

/** Records the bank credit with `utr`. A credit for a cancelled order is due for refund. */
export const matchPayment = (order, { utr }) => {
  assertAllowed(canMatchPayment(order));
  return {
    payMethod: 'online',
    paymentStatus: order.status === 'cancelled' ? 'refund_due' : 'paid',
    paymentRef: utr,
    rejectedPaymentRef: null,
    paymentDueAt: null,
  };
};

/** Returns the order to the patient with a new payment deadline. */
export const rejectUtr = (order, { now }) => {
  assertAllowed(order.paymentStatus === 'submitted');
  return {
    paymentStatus: 'pending',
    paymentRef: null,
    rejectedPaymentRef: order.paymentRef,
    paymentDueAt: isOpen(order) ? now + PAYMENT_TIMEOUT_MS : null,
  };
};

export const recordCash = order => {
  assertAllowed(canRecordCash(order));
  return { paymentStatus: 'paid' };
};

export const markRefunded = (order, { note }) => {
  assertAllowed(order.paymentStatus === 'refund_due');
  return { paymentStatus: 'refunded', refundRef: note };
};
