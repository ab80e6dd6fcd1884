import { deleteUserData, exportUserData } from '../../../functions/src/orders/userData.js';
import { setUpOrders, UTR } from '../../support/setUpOrders.js';

const server = setUpOrders();
const { placeOrder, getOrder, services } = server;

const writeCartItem = userId =>
  server.writeDocuments({ [`cartItems/${userId}_otc`]: { userId, productId: 'otc', qty: 1 } });

test("exports the user's cart and orders, and nobody else's", async () => {
  const order = await placeOrder();
  await placeOrder({ user: await server.createPatient('other') });
  await Promise.all(['patient', 'other'].map(writeCartItem));

  expect(await exportUserData('patient', services)).toEqual({
    cartItems: [{ id: 'patient_otc', userId: 'patient', productId: 'otc', qty: 1 }],
    orders: [order],
  });
});

test("deletes only the user's cart", async () => {
  await Promise.all(['patient', 'other'].map(writeCartItem));
  await deleteUserData('patient', services);

  expect((await server.listDocuments('cartItems')).map(({ id }) => id)).toEqual(['other_otc']);
});

test("retains an order without the user's id", async () => {
  const user = await server.createPatient('leaver');
  const order = await placeOrder({ user });
  await server.advanceTo(order, 'delivered');
  await deleteUserData(user.id, services);

  const retainedOrder = await getOrder(order);
  expect(retainedOrder).toMatchObject({ userId: null, status: 'delivered' });
  expect(JSON.stringify(retainedOrder)).not.toContain(user.id);
});

test('cancels an undispatched order and restores its stock once', async () => {
  const order = await placeOrder();
  await deleteUserData('patient', services);
  await deleteUserData('patient', services);

  expect((await getOrder(order)).cancellation.cause).toBe('account_deleted');
  expect(await server.getStock()).toBe(30);
});

test('lets an operator refund a detached order without a notification', async () => {
  const order = await placeOrder({ payMethod: 'online' });
  await server.callAsOperator('matchOrderPayment', order, { utr: UTR });
  await deleteUserData('patient', services);
  await server.callAsOperator('markOrderRefunded', order, { note: 'Sent by UPI' });

  expect((await getOrder(order)).paymentStatus).toBe('refunded');
  expect(server.listNotificationTypes()).not.toContain('order_refunded');
});
