import { screen } from '@testing-library/react-native';

import { ORDER_ROUTES } from '../../src/routes/orders.js';
import { pressControl } from '../support/interactions.js';
import { setUpShop } from '../support/setUpShop.js';

const { server, renderApp, createShopper } = setUpShop();

const route = { name: ORDER_ROUTES.CART };

test('acceptance check 2: two of a ₹100 item at 20% off total ₹160, with delivery ₹0', async () => {
  const { user } = await createShopper({ mrpPaise: 10000, discountPct: 20, qty: 2 });

  await renderApp({ user, route });

  expect(await screen.findByLabelText('Total ₹160')).toBeOnTheScreen();
  expect(screen.getByLabelText('Delivery ₹0')).toBeOnTheScreen();
});

test('acceptance check 3: an address outside the service area blocks checkout', async () => {
  const { user } = await createShopper({ pinCode: '110001' });
  await renderApp({ user, route });

  await pressControl('Checkout');

  expect(await screen.findByText('Not yet available here')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Deliver here' })).toBeDisabled();
});

test('acceptance check 4: a prescription-only item with no prescription asks for one', async () => {
  const { user } = await createShopper({ rxRequired: true });
  await renderApp({ user, route });

  await pressControl('Checkout');

  expect(await screen.findByText(/Please attach a prescription/)).toBeOnTheScreen();
  expect(screen.queryByText('Delivery address')).not.toBeOnTheScreen();
  expect(await server.listOwnDocuments('orders', user.id)).toEqual([]);
});
