/** Each transition returns the fields of the order that change, or throws a DomainError. */
import { DomainError } from '../common/DomainError.js';
import { isBatchRequired, isBatchExpired } from './batches.js';
import {
  assertAllowed,
  buildStatusChange,
  canPatientCancel,
  canReplacePrescription,
  canReviewPrescription,
  getAdvanceBlocker,
  getNextStatus,
  isAwaitingPayment,
  isOpen,
} from './orderState.js';

export const approvePrescription = order => {
  assertAllowed(canReviewPrescription(order));
  return { prescription: { ...order.prescription, status: 'approved' } };
};

export const rejectPrescription = (order, { note }) => {
  assertAllowed(canReviewPrescription(order));
  return { prescription: { ...order.prescription, status: 'rejected', rejectionNote: note } };
};

export const replacePrescription = (order, { prescription }) => {
  assertAllowed(canReplacePrescription(order));
  return { prescription };
};

const addBatch = (item, batches, now) => {
  if (!isBatchRequired(item)) return item;
  const batch = batches.find(({ productId }) => productId === item.productId);
  if (!batch) throw new DomainError('batch_required', { name: item.name });
  if (isBatchExpired(batch.expiry, now))
    throw new DomainError('batch_expired', { name: item.name });
  return { ...item, batch: { number: batch.number, expiry: batch.expiry } };
};

/** Moves `order` to its next status. Packing needs one of `batches` for each medicine. */
export const advanceOrder = (order, { batches = [], now }) => {
  assertAllowed(isOpen(order));
  const blocker = getAdvanceBlocker(order);
  if (blocker) throw new DomainError(blocker);

  const changes = buildStatusChange(order, getNextStatus(order), now);
  if (changes.status !== 'packed') return changes;
  return { ...changes, items: order.items.map(item => addBatch(item, batches, now)) };
};

/** A submitted UTR stays submitted, so that an operator still matches it for a refund. */
const buildCancellation = (order, { cause, note = null, now }) => ({
  ...buildStatusChange(order, 'cancelled', now),
  cancellation: { cause, note },
  paymentStatus: order.paymentStatus === 'paid' ? 'refund_due' : order.paymentStatus,
  paymentDueAt: null,
});

export const cancelAsPatient = (order, { now }) => {
  if (!canPatientCancel(order)) throw new DomainError('order_not_cancellable');
  return buildCancellation(order, { cause: 'patient', now });
};

export const cancelAsOperator = (order, { note, now }) => {
  assertAllowed(isOpen(order));
  return buildCancellation(order, { cause: 'operator', note, now });
};

export const recordFailedDelivery = (order, { note, now }) => {
  assertAllowed(order.status === 'out_for_delivery');
  return buildCancellation(order, { cause: 'delivery_failed', note, now });
};

export const cancelForPaymentTimeout = (order, { now }) => {
  assertAllowed(isAwaitingPayment(order) && order.paymentDueAt <= now);
  return buildCancellation(order, { cause: 'payment_timeout', now });
};

/** Removes the sign-in identity, and cancels an order that has not left the pharmacy. */
export const detachFromAccount = (order, { now }) => ({
  ...(isOpen(order) &&
    order.status !== 'out_for_delivery' &&
    buildCancellation(order, { cause: 'account_deleted', now })),
  userId: null,
  addressId: null,
  prescription: order.prescription && { ...order.prescription, recordId: null },
});
