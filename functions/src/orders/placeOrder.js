import { randomInt } from 'node:crypto';

import { buildSelfProfileId } from '@kushal/domain/account/profiles.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { HOUR_MS } from '@kushal/domain/common/time.js';
import { buildOrder } from '@kushal/domain/orders/buildOrder.js';
import { getLineProblem } from '@kushal/domain/orders/getLineProblem.js';
import { formatOrderNumber, ORDER_NUMBER_RANGE } from '@kushal/domain/orders/orderNumbers.js';
import { buildOrderItem, calculateBill } from '@kushal/domain/orders/pricing.js';
import { placeOrderSchema } from '@kushal/domain/orders/schemas.js';

import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';
import { getDocument, readSnapshot } from '../common/documents.js';
import { hashToId } from '../common/hashToId.js';
import { copyPrescription, discardOnRefusal, discardPrescription } from './copyPrescription.js';
import { notifyOrderChange } from './notifyOrderChange.js';

/** A retry with the same key finds the same document. The hash keeps `userId` out of the id. */
const buildOrderId = (userId, idempotencyKey) => hashToId(`${userId}/${idempotencyKey}`);

const assertDistinctProducts = lines => {
  if (new Set(lines.map(({ productId }) => productId)).size === lines.length) return;
  throw new DomainError('invalid_argument', { field: '/lines', constraint: 'unique productId' });
};

/** Reads the order and its products at one instant, so a replay never sees its own sale. */
const readOrderAndProducts = async (orderId, lines, firestore) => {
  const [orderSnapshot, ...productSnapshots] = await firestore.getAll(
    firestore.doc(`orders/${orderId}`),
    ...lines.map(({ productId }) => firestore.doc(`products/${productId}`))
  );
  return { existingOrder: readSnapshot(orderSnapshot), productSnapshots };
};

const requireServedAddress = async (addressId, userId, firestore) => {
  const address = await getDocument(firestore.doc(`addresses/${addressId}`));
  if (address?.userId !== userId) throw new DomainError('address_not_found');
  const area = await getDocument(firestore.doc(`serviceAreas/${address.pinCode}`));
  if (!area?.active) throw new DomainError('area_not_served', { pinCode: address.pinCode });
  return address;
};

/** Returns the order's items at the current prices. Throws when they differ from the cart's. */
const priceItems = ({ lines, expectedTotalPaise }, productSnapshots) => {
  const products = productSnapshots.map(readSnapshot);
  const problems = lines
    .map(({ productId, qty }, index) => ({
      productId,
      problem: getLineProblem(products[index], qty),
    }))
    .filter(({ problem }) => problem);
  if (problems.length > 0) throw new DomainError('items_unavailable', { problems });

  const items = lines.map(({ qty }, index) => buildOrderItem(products[index], qty));
  const { totalPaise } = calculateBill(items);
  if (totalPaise !== expectedTotalPaise) throw new DomainError('total_changed', { totalPaise });
  return items;
};

const needsPrescription = items => items.some(({ rxRequired }) => rxRequired);

const commitOrder = ({ orderId, data, orderFields }, { firestore, clock }) =>
  commitWithRetry(firestore, async batch => {
    const { existingOrder, productSnapshots } = await readOrderAndProducts(
      orderId,
      data.lines,
      firestore
    );
    if (existingOrder) return { order: existingOrder, isReplay: true };

    const items = priceItems(data, productSnapshots);
    if (needsPrescription(items) && !orderFields.prescription) {
      throw new DomainError('prescription_required');
    }
    productSnapshots.forEach((snapshot, index) => {
      updateIfUnchanged(batch, snapshot, { stock: snapshot.get('stock') - items[index].qty });
    });

    // A counter would make every order contend. A duplicate number fails the batch, which retries.
    const { minimum, maximum } = ORDER_NUMBER_RANGE;
    const number = formatOrderNumber(randomInt(minimum, maximum));
    batch.create(firestore.doc(`orderNumbers/${number}`), { orderId });

    const order = buildOrder({ ...orderFields, number, items, now: clock.now() });
    batch.create(firestore.doc(`orders/${orderId}`), order);
    return { order: { ...order, id: orderId }, isReplay: false };
  });

/** Returns `{ order, isReplay }`. `isReplay` is true when `idempotencyKey` already had an order. */
export const placeOrder = {
  access: 'account',
  schema: placeOrderSchema,
  rateLimit: { limit: 30, windowMs: HOUR_MS },
  handle: async ({ caller: { id: userId }, data }, services) => {
    const { firestore, config } = services;
    const { idempotencyKey, lines, addressId, prescriptionRecordId, payMethod } = data;
    assertDistinctProducts(lines);

    const orderId = buildOrderId(userId, idempotencyKey);
    const [{ existingOrder, productSnapshots }, profile] = await Promise.all([
      readOrderAndProducts(orderId, lines, firestore),
      getDocument(firestore.doc(`profiles/${buildSelfProfileId(userId)}`)),
    ]);
    if (existingOrder) return { order: existingOrder, isReplay: true };

    // The checks come before the copy, which can be 10 MB. The commit repeats those on products.
    const address = await requireServedAddress(addressId, userId, firestore);
    const prescription = needsPrescription(priceItems(data, productSnapshots))
      ? await copyPrescription({ recordId: prescriptionRecordId, userId }, services)
      : null;

    const orderFields = {
      userId,
      idempotencyKey,
      customerName: profile.name,
      address,
      prescription,
      payMethod,
      payee: config.upi,
    };
    const commit = commitOrder({ orderId, data, orderFields }, services);
    const result = await discardOnRefusal(commit, prescription, services);

    if (result.isReplay) await discardPrescription(prescription, services);
    else await notifyOrderChange(result.order, 'order_placed', services);
    return result;
  },
};
