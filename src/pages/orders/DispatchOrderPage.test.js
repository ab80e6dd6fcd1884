import { randomInt } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { setUpShop } from '../../../tests/support/setUpShop.js';
import { ORDER_ROUTES } from '../../routes/orders.js';

const { server, renderApp, createOrder, callAsOperator, getOrder, waitForOrder } = setUpShop();

const openAsOperator = async order =>
  renderApp({
    user: await server.createUser({ role: 'operator' }),
    route: { name: ORDER_ROUTES.DISPATCH_ORDER, params: { orderId: order.id } },
  });

const packWithExpiry = async expiry => {
  const { order } = await createOrder();
  await callAsOperator('advanceOrder', order, { batches: [] });
  await openAsOperator(order);
  await pressControl('Pack order');
  await enterText('Batch number', 'hl2291');
  await enterText('Expiry (MMYY)', expiry);
  await pressControl('Mark packed');
  return order;
};

test('offers confirmation only after the prescription is approved', async () => {
  const { order } = await createOrder({ rxRequired: true });
  await openAsOperator(order);
  await screen.findByText('2 × Testora 10 Tablet');
  expect(screen.queryByRole('button', { name: 'Confirm order' })).not.toBeOnTheScreen();

  await pressControl('Approve');
  await pressControl('Confirm order');

  await waitForOrder(order, { status: 'confirmed' });
});

test('matches a submitted UTR', async () => {
  const { user, order } = await createOrder({ payMethod: 'online' });
  const utr = String(randomInt(1e11, 1e12));
  await server.call(user, 'submitOrderUtr', { orderId: order.id, utr });
  await openAsOperator(order);

  await pressControl('Match payment');
  await pressControl('Yes, credited');

  await waitForOrder(order, { paymentStatus: 'paid', paymentRef: utr });
});

test('records the batch and expiry at packing', async () => {
  const order = await packWithExpiry('0399');

  await waitForOrder(order, { items: [{ batch: { number: 'HL2291', expiry: '2099-03' } }] });
});

test('refuses an expired batch beside its field', async () => {
  await packWithExpiry('0320');

  expect(await screen.findByText(/This batch has expired/)).toBeOnTheScreen();
});

test('needs a reason to cancel', async () => {
  await openAsOperator((await createOrder()).order);

  await pressControl('Cancel order');
  await pressControl('Cancel and restock');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

test('refuses an action when another operator changed the order while its sheet was open', async () => {
  const { order } = await createOrder();
  await openAsOperator(order);
  await pressControl('Cancel order');
  await enterText('Reason, shown to the patient', 'Out of stock');
  await callAsOperator('advanceOrder', order, { batches: [] });

  await pressControl('Cancel and restock');

  expect(await screen.findByText(/This order has just changed/)).toBeOnTheScreen();
  expect((await getOrder(order)).status).toBe('confirmed');
});
