import { screen } from '@testing-library/react-native';

import { createTestRecord } from '../../../tests/support/createTestRecord.js';
import { pressControl } from '../../../tests/support/interactions.js';
import { setUpShop } from '../../../tests/support/setUpShop.js';
import { ORDER_ROUTES } from '../../routes/orders.js';

const { server, renderApp, createOrder, callAsOperator, waitForOrder } = setUpShop();

const openOrder = ({ user, order }) =>
  renderApp({ user, route: { name: ORDER_ROUTES.ORDER, params: { orderId: order.id } } });

test('cancels an order after a confirmation', async () => {
  await openOrder(await createOrder());

  await pressControl('Cancel order');
  await pressControl('Yes, cancel it');

  expect(await screen.findByText('Cancelled on request.')).toBeOnTheScreen();
});

test('stops offering cancellation when the order is packed', async () => {
  const { user, order } = await createOrder({ category: 'health' });
  await openOrder({ user, order });
  await screen.findByRole('button', { name: 'Cancel order' });

  await callAsOperator('advanceOrder', order, { batches: [] });
  await callAsOperator('advanceOrder', order, { batches: [] });

  await screen.findByText('It leaves the pharmacy soon.');
  expect(screen.queryByRole('button', { name: 'Cancel order' })).not.toBeOnTheScreen();
});

test('shows why a prescription was rejected, and takes another', async () => {
  const { user, order } = await createOrder({ rxRequired: true });
  await callAsOperator('rejectOrderPrescription', order, { note: 'The date is unreadable' });
  await createTestRecord({ userId: user.id, title: 'Clearer photo' }, server.services);
  await openOrder({ user, order });
  await screen.findByText('The date is unreadable');

  await pressControl('From records');
  await pressControl(/Clearer photo/);

  await waitForOrder(order, { prescription: { status: 'pending' } });
});

test('repeats an order from Home in 4 taps, with its prescription for a new review', async () => {
  const { user, order } = await createOrder({ rxRequired: true });
  await callAsOperator('approveOrderPrescription', order);
  await server.call(user, 'cancelOrder', { orderId: order.id });
  await renderApp({ user });

  for (const name of ['Order again', 'Checkout', 'Deliver here', 'Place order']) {
    await pressControl(name);
  }

  await screen.findByText('Order placed');
  const orders = await server.listOwnDocuments('orders', user.id);
  expect(orders.find(({ id }) => id !== order.id)).toMatchObject({
    items: order.items,
    prescription: { recordId: order.prescription.recordId, status: 'pending' },
  });
});

test('asks for a prescription when the record of a repeated order has been deleted', async () => {
  const { user, order } = await createOrder({ rxRequired: true });
  await server.call(user, 'cancelOrder', { orderId: order.id });
  await server.call(user, 'deleteRecord', { recordId: order.prescription.recordId });
  await renderApp({ user, route: { name: ORDER_ROUTES.ORDERS } });

  await pressControl('Order again');

  expect(await screen.findByText('Attach a prescription')).toBeOnTheScreen();
});
