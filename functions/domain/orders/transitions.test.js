import fc from 'fast-check';

import { DomainError } from '../common/DomainError.js';
import { HOUR_MS } from '../common/time.js';
import { applyOrderChanges } from './applyOrderChanges.js';
import { buildOrder, buildPrescriptionCopy } from './buildOrder.js';
import * as fulfilmentTransitions from './fulfilmentTransitions.js';
import { isAwaitingPayment, isOpen } from './orderState.js';
import * as paymentTransitions from './paymentTransitions.js';

const START_TIME = Date.parse('2027-01-11T08:00:00+05:30');
const TRANSITIONS = { ...fulfilmentTransitions, ...paymentTransitions };
const VALUES = {
  note: 'Note',
  utr: '123456789012',
  prescription: buildPrescriptionCopy({ id: 'record' }, []),
  batches: [{ productId: 'product', number: 'B1', expiry: '2028-03' }],
};

const historyArbitrary = fc.record({
  payMethod: fc.constantFrom('online', 'cod'),
  prescription: fc.constantFrom(VALUES.prescription, null),
  transitionNames: fc.array(
    // Advancing is weighted, or almost every history would be cancelled before packing.
    fc.oneof(
      { weight: 2, arbitrary: fc.constantFrom('advanceOrder', 'approvePrescription') },
      { weight: 3, arbitrary: fc.constantFrom(...Object.keys(TRANSITIONS)) }
    ),
    { maxLength: 25, size: 'max' }
  ),
});

/** Returns each state that the order takes. A refused transition changes nothing. */
const listStates = ({ payMethod, prescription, transitionNames }) => {
  const items = [
    { productId: 'product', category: 'medicine', mrpPaise: 100, discountPct: 0, qty: 1 },
  ];
  const states = [buildOrder({ address: {}, items, prescription, payMethod, now: START_TIME })];
  transitionNames.forEach((name, index) => {
    const order = states.at(-1);
    const now = START_TIME + (index + 1) * HOUR_MS;
    try {
      states.push(applyOrderChanges(order, TRANSITIONS[name](order, { ...VALUES, now }), now));
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
    }
  });
  return states;
};

const isPacked = order => 'packed' in order.statusTimes;

test.each([
  [
    'an order is confirmed only with its prescription approved',
    ({ statusTimes, prescription }) =>
      !statusTimes.confirmed || !prescription || prescription.status === 'approved',
  ],
  [
    'an online order is packed only after it is paid',
    order =>
      !isPacked(order) ||
      order.payMethod === 'cod' ||
      ['paid', 'refund_due', 'refunded'].includes(order.paymentStatus),
  ],
  ['a packed medicine has a batch', order => !isPacked(order) || order.items[0].batch.number],
  [
    'a cancelled order never keeps the money',
    ({ status, paymentStatus }) => status !== 'cancelled' || paymentStatus !== 'paid',
  ],
  [
    'a deadline exists exactly while payment is awaited',
    order => (order.paymentDueAt !== null) === isAwaitingPayment(order),
  ],
  ['the current status has a timestamp', order => order.status in order.statusTimes],
  [
    'a delivered or cancelled order keeps its status',
    (order, previous) => !previous || isOpen(previous) || order.status === previous.status,
  ],
])('in any history, %s', (description, isSatisfied) => {
  fc.assert(
    fc.property(historyArbitrary, history => {
      const states = listStates(history);

      expect(states.filter((order, index) => !isSatisfied(order, states[index - 1]))).toEqual([]);
    }),
    { numRuns: 500 }
  );
});
