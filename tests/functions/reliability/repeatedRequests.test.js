import { setUpOrders, UTR } from '../../support/setUpOrders.js';

const server = setUpOrders();

test.each([
  ['cancelOrder', {}],
  ['submitOrderUtr', { utr: UTR }],
  ['switchOrderToCash', {}],
])('a repeat of %s succeeds, changes nothing and notifies nobody', async (name, data) => {
  const order = await server.placeOrder({ payMethod: 'online' });
  const readEffects = async () => [await server.getOrder(order), server.listNotificationTypes()];
  await server.callAsPatient(name, order, data);
  const effects = await readEffects();

  await server.callAsPatient(name, order, data);

  expect(await readEffects()).toEqual(effects);
});
