import { act, screen, waitFor } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';

import { createTestRecord } from '../../../tests/support/createTestRecord.js';
import { pressControl } from '../../../tests/support/interactions.js';
import { checkOut, setUpShop } from '../../../tests/support/setUpShop.js';
import { setCartQuantity } from '../../actions/cart.js';
import { ORDER_ROUTES } from '../../routes/orders.js';

const { server, renderApp, createShopper, updateProduct } = setUpShop();

const route = { name: ORDER_ROUTES.CART };

const waitForCartItems = (user, expectedItems) =>
  waitFor(async () => {
    const items = await server.listOwnDocuments('cartItems', user.id);
    expect(Object.fromEntries(items.map(item => [item.productId, item.qty]))).toEqual(
      expectedItems
    );
  });

test('totals ₹89.70 for 10 units of MRP ₹10.55 at 15% off', async () => {
  const { user } = await createShopper({ mrpPaise: 1055, discountPct: 15, qty: 10 });

  await renderApp({ user, route });

  expect(await screen.findByLabelText('Total ₹89.70')).toBeOnTheScreen();
});

test('stops the quantity at 10', async () => {
  const { user } = await createShopper({ qty: 10 });
  await renderApp({ user, route });

  await pressControl('One more Testora 10 Tablet');

  expect(await screen.findByText('10 is the most for one order.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity 10')).toBeOnTheScreen();
});

test.each([
  [{ stock: 1 }, /Only 1 left/],
  [{ active: false }, /No longer sold/],
])('flags a line whose product has %j, and blocks checkout', async (fields, expectedText) => {
  const { user } = await createShopper(fields);
  await renderApp({ user, route });

  await pressControl('Checkout');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText(/Fix the marked ones/)).toBeOnTheScreen();
});

test("merges a guest's cart into the account's at sign-in", async () => {
  const { user, product: accountProduct } = await createShopper();
  const { product } = await createShopper();
  const { store, services } = await renderApp({ route });
  await act(() => store.dispatch(setCartQuantity({ product, quantity: 3 })));

  const token = await server.services.auth.createCustomToken(user.id, { role: user.role });
  await signInWithCustomToken(services.auth, token);

  await waitForCartItems(user, { [accountProduct.id]: 2, [product.id]: 3 });
  expect(await screen.findByLabelText('Total ₹400')).toBeOnTheScreen();
});

test('shows the time of its prices while offline', async () => {
  const { user } = await createShopper();
  const { services } = await renderApp({ user, route });
  await screen.findByLabelText('Total ₹160');

  act(() => services.networkMonitor.setOnline(false));

  expect(await screen.findByText(/^Last updated: /)).toBeOnTheScreen();
});

test('keeps an offline edit across a restart, and sends it after reconnecting', async () => {
  const { user, product } = await createShopper();
  const { services, restart } = await renderApp({ user, route });
  await screen.findByLabelText('Total ₹160');
  act(() => services.networkMonitor.setOnline(false));
  await pressControl('One more Testora 10 Tablet');

  await restart({ route });
  expect(await screen.findByLabelText('Total ₹240')).toBeOnTheScreen();
  act(() => services.networkMonitor.setOnline(true));

  await waitForCartItems(user, { [product.id]: 3 });
});

test('places an order with a prescription from the records, and empties the cart', async () => {
  const { user } = await createShopper({ rxRequired: true });
  const record = await createTestRecord({ userId: user.id }, server.services);
  await renderApp({ user, route });

  await pressControl('From records');
  await pressControl(new RegExp(record.title));
  await checkOut();

  expect(await screen.findByText('Order placed')).toBeOnTheScreen();
  expect(await server.listOwnDocuments('orders', user.id)).toMatchObject([
    { totalPaise: 16000, prescription: { recordId: record.id } },
  ]);
  await waitForCartItems(user, {});
});

test('shows the new price, and places no order, when the total changed during checkout', async () => {
  const { user, product } = await createShopper();
  await renderApp({ user, route });
  await pressControl('Checkout');
  await pressControl('Deliver here');
  await screen.findByText('How will you pay?');
  await updateProduct(product, { discountPct: 10 });

  await pressControl('Place order');

  expect(await screen.findByText('The price changed from ₹80 to ₹90 each.')).toBeOnTheScreen();
  expect(screen.getByText(/no order was placed/)).toBeOnTheScreen();
  expect(await server.listOwnDocuments('orders', user.id)).toEqual([]);
});
