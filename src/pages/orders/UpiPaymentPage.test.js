import { randomInt } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { setUpShop } from '../../../tests/support/setUpShop.js';
import { ORDER_ROUTES } from '../../routes/orders.js';

const { server, renderApp, createOrder, getOrder, waitForOrder } = setUpShop();

const createUtr = () => String(randomInt(1e11, 1e12));

const openUnpaidOrder = async (platform = 'android') => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { user, order } = await createOrder({ payMethod: 'online' });
  const route = { name: ORDER_ROUTES.UPI_PAYMENT, params: { orderId: order.id } };
  const { services } = await renderApp({ user, route });
  return { order, openUrl: services.linking.openUrl };
};

const submitUtr = async utr => {
  await enterText('12-digit UTR', utr);
  await pressControl('Send UTR');
};

test('stays unpaid, and offers a retry or cash, after a return from the UPI app', async () => {
  const { order, openUrl } = await openUnpaidOrder();

  await pressControl('Open UPI app');

  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/^upi:\/\/pay\?.*am=160\.00/));
  expect(await screen.findByRole('button', { name: 'Open UPI app again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay cash instead' })).toBeOnTheScreen();
  expect((await getOrder(order)).paymentStatus).toBe('pending');
});

test("opens the chosen app's own scheme on iOS", async () => {
  const { openUrl } = await openUnpaidOrder('ios');

  await pressControl('PhonePe');

  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/^phonepe:\/\/pay\?/));
});

test('shows the QR code when no UPI app is installed', async () => {
  const { openUrl } = await openUnpaidOrder();
  openUrl.mockResolvedValue(false);

  await pressControl('Open UPI app');

  expect(await screen.findByLabelText('QR code for this payment')).toBeOnTheScreen();
});

test('switches to cash after a confirmation', async () => {
  const { order } = await openUnpaidOrder();

  await pressControl('Pay cash instead');
  await pressControl('Pay cash');

  await waitForOrder(order, { payMethod: 'cod' });
  expect(await screen.findByText(`Order ${order.number}`)).toBeOnTheScreen();
});

test('submits a UTR typed with spaces, and opens the order', async () => {
  const { order } = await openUnpaidOrder();
  const utr = createUtr();

  await submitUtr(utr.replace(/\d{4}/g, '$& '));

  expect(await screen.findByText(/checking your payment with the bank/)).toBeOnTheScreen();
  expect((await getOrder(order)).paymentRef).toBe(utr);
});

test("refuses another order's UTR, and keeps it in the field", async () => {
  const utr = createUtr();
  await server.writeDocuments({ [`paymentReferences/${utr}`]: { orderId: 'other' } });
  await openUnpaidOrder();

  await submitUtr(utr);

  expect(await screen.findByText(/belongs to another order/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(utr)).toBeOnTheScreen();
});
