import { formatPaise } from '@kushal/domain/common/money.js';
import {
  canReplacePrescription,
  canReviewPrescription,
  isAwaitingPayment,
} from '@kushal/domain/orders/orderState.js';

export const STATUS_STYLES = {
  placed: { tone: 'info', icon: 'clipboard-text-clock-outline' },
  confirmed: { tone: 'info', icon: 'clipboard-check-outline' },
  packed: { tone: 'info', icon: 'package-variant-closed' },
  out_for_delivery: { tone: 'primary', icon: 'moped' },
  delivered: { tone: 'success', icon: 'home-heart' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
};

export const PAY_METHOD_ICONS = { cod: 'cash', online: 'qrcode-scan' };

export const formatOrderTitle = (order, t) =>
  order ? t('order.title', { number: order.number }) : t('order.loadingTitle');

export const formatItemNames = items => items.map(({ name }) => name).join(', ');

export const formatItemsAndTotal = ({ items, totalPaise }, t) =>
  t('itemsAndTotal', { count: items.length, total: formatPaise(totalPaise) });

export const formatCancellation = ({ cause, note }, t) =>
  t(`cancellationCauses.${cause}`, { note });

/** Returns the key of the sentence that tells the patient what happens next. */
export const getHintKey = order => {
  const { status, payMethod, paymentStatus } = order;
  if (canReplacePrescription(order)) return 'hints.needsPrescription';
  if (isAwaitingPayment(order)) return 'hints.needsPayment';
  if (canReviewPrescription(order)) return 'hints.checkingPrescription';
  if (paymentStatus === 'submitted')
    return status === 'cancelled' ? 'hints.checkingRefund' : 'hints.checkingPayment';
  if (paymentStatus === 'refund_due') return 'hints.refundDue';
  if (status === 'cancelled') return null;
  const isCashDue =
    status === 'out_for_delivery' && payMethod === 'cod' && paymentStatus === 'pending';
  return isCashDue ? 'hints.keepCash' : `hints.${status}`;
};
