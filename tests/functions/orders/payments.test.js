import { HOUR_MS } from '@kushal/domain/common/time.js';

import { cancelUnpaidOrders } from '../../../functions/src/orders/cancelUnpaidOrders.js';
import { runBeforeRead } from '../../support/runBeforeRead.js';
import { listOutcomes, setUpOrders, UTR } from '../../support/setUpOrders.js';
import { TEST_START_TIME } from '../../support/setUpServer.js';

const server = setUpOrders();
const { callAsOperator, callAsPatient, getOrder, getStock, advanceTo } = server;

const placeOnlineOrder = () => server.placeOrder({ payMethod: 'online' });
const submitUtr = (order, utr = UTR) => callAsPatient('submitOrderUtr', order, { utr });
const matchPayment = order => callAsOperator('matchOrderPayment', order, { utr: UTR });
const runJobAfter = durationMs => {
  server.setTime(TEST_START_TIME + durationMs);
  return cancelUnpaidOrders.run(server.services);
};

describe('UTR', () => {
  test('waits for an operator after submission', async () => {
    const order = await placeOnlineOrder();
    await submitUtr(order);

    expect(await getOrder(order)).toMatchObject({
      paymentStatus: 'submitted',
      paymentRef: UTR,
      hasPaymentTask: true,
    });
  });

  test('is refused with 11 digits', async () => {
    await expect(submitUtr(await placeOnlineOrder(), '12345678901')).rejects.toMatchObject({
      reason: 'invalid_argument',
    });
  });

  test.each([
    ['a patient', submitUtr],
    ['an operator', matchPayment],
  ])('of another order is refused from %s', async (description, sendUtr) => {
    await submitUtr(await placeOnlineOrder());

    await expect(sendUtr(await placeOnlineOrder())).rejects.toMatchObject({
      reason: 'utr_already_used',
    });
  });

  test('goes to one of two orders that submit it concurrently', async () => {
    const orders = [await placeOnlineOrder(), await placeOnlineOrder()];

    expect(await listOutcomes(orders.map(order => submitUtr(order)))).toEqual([
      'fulfilled',
      'utr_already_used',
    ]);
  });

  test('can be sent again after a lost response', async () => {
    const order = await placeOnlineOrder();

    expect(await listOutcomes([submitUtr(order), submitUtr(order)])).toEqual([
      'fulfilled',
      'fulfilled',
    ]);
  });

  test('is accepted when a repeat commits just before its uniqueness check', async () => {
    const order = await placeOnlineOrder();
    runBeforeRead(server.services.firestore, 'paymentReferences', () => submitUtr(order));

    expect(await listOutcomes([submitUtr(order)])).toEqual(['fulfilled']);
  });

  test('is released when the patient corrects it', async () => {
    const order = await placeOnlineOrder();
    await submitUtr(order);
    await submitUtr(order, '999999999999');

    expect(await server.listDocuments('paymentReferences')).toEqual([
      { id: '999999999999', orderId: order.id },
    ]);
  });

  test('gives the patient 2 more hours when it is rejected', async () => {
    const order = await placeOnlineOrder();
    await submitUtr(order);
    server.setTime(TEST_START_TIME + 5 * HOUR_MS);
    await callAsOperator('rejectOrderUtr', order);

    expect(await getOrder(order)).toMatchObject({
      paymentStatus: 'pending',
      rejectedPaymentRef: UTR,
      paymentDueAt: TEST_START_TIME + 7 * HOUR_MS,
    });
  });
});

describe('an online order', () => {
  test('is not packed with an unmatched UTR', async () => {
    const order = await placeOnlineOrder();
    await submitUtr(order);

    await expect(advanceTo(order, 'packed')).rejects.toMatchObject({
      reason: 'payment_not_matched',
    });
  });

  test.each([
    ['the payment is matched', matchPayment],
    ['a switch to cash', order => callAsPatient('switchOrderToCash', order)],
  ])('is packed after %s', async (description, settlePayment) => {
    const order = await placeOnlineOrder();
    await settlePayment(order);
    await advanceTo(order, 'packed');

    expect((await getOrder(order)).status).toBe('packed');
  });

  test('cannot switch to cash after it is paid', async () => {
    const order = await placeOnlineOrder();
    await matchPayment(order);

    await expect(callAsPatient('switchOrderToCash', order)).rejects.toMatchObject({
      reason: 'order_changed',
    });
  });

  test('is due for refund when cancelled after payment', async () => {
    const order = await placeOnlineOrder();
    await matchPayment(order);
    await callAsPatient('cancelOrder', order);

    expect(await getOrder(order)).toMatchObject({
      paymentStatus: 'refund_due',
      hasPaymentTask: true,
    });
  });

  test('leaves the payment queue when its refund is marked', async () => {
    const order = await placeOnlineOrder();
    await matchPayment(order);
    await callAsPatient('cancelOrder', order);
    await callAsOperator('markOrderRefunded', order, { note: '555555555555' });

    expect(await getOrder(order)).toMatchObject({
      paymentStatus: 'refunded',
      refundRef: '555555555555',
      hasPaymentTask: false,
    });
  });
});

describe('cash', () => {
  test('is not recorded before dispatch', async () => {
    await expect(
      callAsOperator('recordOrderCash', await server.placeOrder())
    ).rejects.toMatchObject({ reason: 'order_changed' });
  });

  test('keeps a delivered order in the payment queue until it is recorded', async () => {
    const order = await server.placeOrder();
    await advanceTo(order, 'delivered');
    expect((await getOrder(order)).hasPaymentTask).toBe(true);

    await callAsOperator('recordOrderCash', order);

    expect(await getOrder(order)).toMatchObject({ paymentStatus: 'paid', hasPaymentTask: false });
  });
});

describe('cancelUnpaidOrders', () => {
  test('keeps an order until 2 hours have passed', async () => {
    const order = await placeOnlineOrder();
    await runJobAfter(2 * HOUR_MS - 1);

    expect((await getOrder(order)).status).toBe('placed');
  });

  test('cancels an order with no UTR after 2 hours, with notice', async () => {
    const order = await placeOnlineOrder();
    await runJobAfter(2 * HOUR_MS);

    expect((await getOrder(order)).cancellation.cause).toBe('payment_timeout');
    expect(server.listNotificationTypes()).toContain('order_payment_timeout');
    expect(server.services.mailer.sentMails[0].text).toContain(order.number);
  });

  test('restores stock once when two runs overlap', async () => {
    await placeOnlineOrder();
    await Promise.all([runJobAfter(2 * HOUR_MS), runJobAfter(2 * HOUR_MS)]);

    expect(await getStock()).toBe(30);
  });

  test('keeps cash orders, switched orders and orders with a UTR', async () => {
    await server.placeOrder();
    await callAsPatient('switchOrderToCash', await placeOnlineOrder());
    await submitUtr(await placeOnlineOrder());
    await runJobAfter(3 * HOUR_MS);

    const orders = await server.listDocuments('orders');
    expect(orders.map(({ status }) => status)).toEqual(['placed', 'placed', 'placed']);
  });

  test('lets an operator record a late payment for refund', async () => {
    const order = await placeOnlineOrder();
    await runJobAfter(2 * HOUR_MS);
    await matchPayment(order);

    expect(await getOrder(order)).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'refund_due',
    });
  });
});
