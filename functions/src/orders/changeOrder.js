import { DomainError } from '@kushal/domain/common/DomainError.js';
import { applyOrderChanges } from '@kushal/domain/orders/applyOrderChanges.js';
import { FieldValue } from 'firebase-admin/firestore';

import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';
import { getDocument, readSnapshot, requireSnapshot } from '../common/documents.js';

const restoreStock = (batch, { items }, firestore) =>
  items.forEach(({ productId, qty }) => {
    batch.update(firestore.doc(`products/${productId}`), { stock: FieldValue.increment(qty) });
  });

/** `paymentReferences/{utr}` exists while an order holds that UTR, which makes it unique. */
const movePaymentReference = async (batch, { before, after }, firestore) => {
  const references = firestore.collection('paymentReferences');
  if (before.paymentRef) batch.delete(references.doc(before.paymentRef));
  if (!after.paymentRef) return;
  const reference = references.doc(after.paymentRef);
  const holder = await getDocument(reference);
  // When this order holds it, a concurrent duplicate has committed, and the batch will conflict.
  if (holder && holder.orderId !== after.id) throw new DomainError('utr_already_used');
  batch.create(reference, { orderId: after.id });
};

/**
 * Applies `getChanges(order, now)` to an order, atomically with its effects on stock and payment
 * references and with the writes of `addWrites(batch, { before, after })`. Returns the new order,
 * or null when `getChanges` returns null.
 */
export const changeOrder = ({ orderId, getChanges, addWrites }, { firestore, clock }) =>
  commitWithRetry(firestore, async batch => {
    const snapshot = await requireSnapshot(firestore.doc(`orders/${orderId}`));
    const now = clock.now();
    const before = readSnapshot(snapshot);
    const changes = getChanges(before, now);
    if (!changes) return null;
    const after = applyOrderChanges(before, changes, now);

    const { id, ...fields } = after;
    updateIfUnchanged(batch, snapshot, fields);
    if (after.status === 'cancelled' && before.status !== 'cancelled') {
      restoreStock(batch, after, firestore);
    }
    if (after.paymentRef !== before.paymentRef) {
      await movePaymentReference(batch, { before, after }, firestore);
    }
    addWrites?.(batch, { before, after });
    return after;
  });
