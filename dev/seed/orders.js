import { DAY_MS, HOUR_MS, MINUTE_MS, toKolkataMoment } from '@kushal/domain/common/time.js';
import { applyOrderChanges } from '@kushal/domain/orders/applyOrderChanges.js';
import { buildOrder } from '@kushal/domain/orders/buildOrder.js';
import {
  advanceOrder,
  approvePrescription,
  cancelAsPatient,
  rejectPrescription,
} from '@kushal/domain/orders/fulfilmentTransitions.js';
import { formatOrderNumber } from '@kushal/domain/orders/orderNumbers.js';
import {
  markRefunded,
  matchPayment,
  recordCash,
  submitUtr,
} from '@kushal/domain/orders/paymentTransitions.js';
import { buildOrderItem } from '@kushal/domain/orders/pricing.js';

import { getDocument } from '../../functions/src/common/documents.js';
import { copyPrescription } from '../../functions/src/orders/copyPrescription.js';
import { LOGINS, SAMPLE_IDS } from '../logins.js';
import { SAMPLE_PRODUCTS } from './catalogue.js';
import { writeDocuments } from './writeDocuments.js';

const STEP_DURATION_MS = 12 * MINUTE_MS;
const FIRST_ORDER_NUMBER = 2041830;
const MONTHLY_MEDICINES = { 'sample-telvora-40': 2, 'sample-parasure-650': 1 };

const repeatAdvance = count => Array(count).fill(advanceOrder);
const rejectAsUnreadable = order =>
  rejectPrescription(order, { note: 'The photo is blurred, and the date cannot be read.' });

/** Orders of `LOGINS.patient`, oldest first. `steps` are the transitions since placement. */
const ORDERS = [
  {
    id: 'sample-order-refunded',
    ageMs: 41 * DAY_MS,
    quantities: { 'sample-febrinor-500': 2 },
    payMethod: 'online',
    steps: [submitUtr, matchPayment, cancelAsPatient, markRefunded],
  },
  {
    id: 'sample-order-delivered',
    ageMs: 23 * DAY_MS,
    quantities: MONTHLY_MEDICINES,
    payMethod: 'cod',
    steps: [approvePrescription, ...repeatAdvance(4), recordCash],
  },
  {
    id: 'sample-order-rejected',
    ageMs: 5 * HOUR_MS,
    quantities: { 'sample-clavinor-500': 1 },
    payMethod: 'cod',
    steps: [rejectAsUnreadable],
  },
  {
    id: 'sample-order-confirmed',
    ageMs: 4 * HOUR_MS,
    quantities: { 'sample-glucorin-500': 3, 'sample-parasure-650': 2 },
    payMethod: 'cod',
    steps: [approvePrescription, advanceOrder],
  },
  {
    id: 'sample-order-review',
    ageMs: 3 * HOUR_MS,
    quantities: { 'sample-sartanil-40': 3, 'sample-glucorin-500': 2 },
    payMethod: 'online',
    steps: [submitUtr],
  },
  {
    id: 'sample-order-dispatched',
    ageMs: 2 * HOUR_MS,
    quantities: MONTHLY_MEDICINES,
    payMethod: 'cod',
    steps: [approvePrescription, ...repeatAdvance(3)],
  },
  {
    id: 'sample-order-unpaid',
    ageMs: 5 * MINUTE_MS,
    quantities: { 'sample-parasure-650': 4 },
    payMethod: 'online',
    steps: [],
  },
];

const applySteps = (placedOrder, steps) => {
  const values = {
    utr: `40118${placedOrder.number.slice(2)}`,
    note: 'Sent by UPI',
    batches: placedOrder.items.map(({ productId }, index) => ({
      productId,
      number: `HL229${index}`,
      expiry: toKolkataMoment(placedOrder.placedAt).add(18, 'months').format('YYYY-MM'),
    })),
  };
  return steps.reduce((order, transition) => {
    const now = order.updatedAt + STEP_DURATION_MS;
    return applyOrderChanges(order, transition(order, { ...values, now }), now);
  }, placedOrder);
};

const seedOrder = async ({ id, ageMs, quantities, payMethod, steps }, index, services) => {
  const { firestore, clock, config } = services;
  const userId = LOGINS.patient.id;
  const items = Object.entries(quantities).map(([productId, qty]) =>
    buildOrderItem({ ...SAMPLE_PRODUCTS[productId], id: productId }, qty)
  );
  const prescription = items.some(({ rxRequired }) => rxRequired)
    ? await copyPrescription({ recordId: 'sample-record-prescription', userId }, services)
    : null;
  const placedOrder = buildOrder({
    userId,
    idempotencyKey: id,
    number: formatOrderNumber(FIRST_ORDER_NUMBER + index),
    customerName: LOGINS.patient.name,
    address: await getDocument(firestore.doc(`addresses/${SAMPLE_IDS.address}`)),
    items,
    prescription,
    payMethod,
    payee: config.upi,
    now: clock.now() - ageMs,
  });
  const order = applySteps(placedOrder, steps);
  await writeDocuments(firestore, {
    [`orders/${id}`]: order,
    [`orderNumbers/${order.number}`]: { orderId: id },
    ...(order.paymentRef && { [`paymentReferences/${order.paymentRef}`]: { orderId: id } }),
  });
};

export const seedOrders = services =>
  Promise.all(ORDERS.map((order, index) => seedOrder(order, index, services)));
