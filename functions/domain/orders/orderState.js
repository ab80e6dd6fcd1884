import { DomainError } from '../common/DomainError.js';

/** The statuses of a successful order, in sequence. The only other status is `cancelled`. */
export const FULFILMENT_STATUSES = [
  'placed',
  'confirmed',
  'packed',
  'out_for_delivery',
  'delivered',
];

export const isOpen = ({ status }) => status !== 'delivered' && status !== 'cancelled';

/** Returns the status that follows the order's, or null for a delivered or cancelled order. */
export const getNextStatus = order =>
  isOpen(order) ? FULFILMENT_STATUSES[FULFILMENT_STATUSES.indexOf(order.status) + 1] : null;

export const canPatientCancel = ({ status }) => status === 'placed' || status === 'confirmed';

/** True while an online order waits for the patient to pay and submit a UTR. */
export const isAwaitingPayment = order =>
  isOpen(order) && order.payMethod === 'online' && order.paymentStatus === 'pending';

export const canSubmitUtr = order =>
  isAwaitingPayment(order) || (isOpen(order) && order.paymentStatus === 'submitted');

export const canMatchPayment = ({ paymentStatus }) =>
  paymentStatus === 'pending' || paymentStatus === 'submitted';

export const canRecordCash = ({ payMethod, paymentStatus, status }) =>
  payMethod === 'cod' &&
  paymentStatus === 'pending' &&
  (status === 'out_for_delivery' || status === 'delivered');

export const canReviewPrescription = ({ status, prescription }) =>
  status === 'placed' && prescription?.status === 'pending';

export const canReplacePrescription = ({ status, prescription }) =>
  status === 'placed' && prescription?.status === 'rejected';

/** True when an operator has a UTR to match, cash to record or a refund to send. */
export const hasPaymentTask = order =>
  order.paymentStatus === 'submitted' ||
  order.paymentStatus === 'refund_due' ||
  (order.status === 'delivered' && order.paymentStatus === 'pending');

/** Returns the reason that keeps `order` from its next status, or null. */
export const getAdvanceBlocker = order => {
  const { status, prescription, payMethod, paymentStatus } = order;
  if (status === 'placed' && prescription && prescription.status !== 'approved') {
    return 'prescription_not_approved';
  }
  if (status === 'confirmed' && payMethod === 'online' && paymentStatus !== 'paid') {
    return 'payment_not_matched';
  }
  return null;
};

/** Throws `order_changed` when the order's current state does not allow a transition. */
export const assertAllowed = isAllowed => {
  if (!isAllowed) throw new DomainError('order_changed');
};

/** Returns the fields that move `order` to `status` at the instant `now`. */
export const buildStatusChange = (order, status, now) => ({
  status,
  statusTimes: { ...order.statusTimes, [status]: now },
});
