import { getHintKey } from './describeOrder.js';

const order = { status: 'placed', payMethod: 'cod', paymentStatus: 'pending', prescription: null };

test.each([
  [{}, 'hints.placed'],
  [{ prescription: { status: 'pending' } }, 'hints.checkingPrescription'],
  [{ prescription: { status: 'rejected' }, payMethod: 'online' }, 'hints.needsPrescription'],
  [{ prescription: { status: 'pending' }, payMethod: 'online' }, 'hints.needsPayment'],
  [{ payMethod: 'online', paymentStatus: 'submitted' }, 'hints.checkingPayment'],
  [{ status: 'out_for_delivery' }, 'hints.keepCash'],
  [{ status: 'out_for_delivery', paymentStatus: 'paid' }, 'hints.out_for_delivery'],
  [{ status: 'cancelled', paymentStatus: 'refund_due' }, 'hints.refundDue'],
  [
    { status: 'cancelled', payMethod: 'online', paymentStatus: 'submitted' },
    'hints.checkingRefund',
  ],
  [{ status: 'cancelled', payMethod: 'online' }, null],
])('the hint for an order with %j is %s', (fields, expected) => {
  expect(getHintKey({ ...order, ...fields })).toBe(expected);
});
