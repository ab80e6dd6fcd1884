import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../../../tests/support/interactions.js';
import { checkOut, setUpShop } from '../../../tests/support/setUpShop.js';
import { ORDER_ROUTES } from '../../routes/orders.js';

const { server, renderApp, createShopper } = setUpShop();

const route = { name: ORDER_ROUTES.CART };

/** Lets the next `placeOrder` request reach the server, and then fails it on the device. */
const loseNextOrderResponse = () => {
  const sendRequest = globalThis.fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    if (!String(options?.body).includes('placeOrder')) return response;
    fetchSpy.mockRestore();
    throw new TypeError('Network request failed');
  });
};

const restartAfterLostResponse = async user => {
  const { restart } = await renderApp({ user, route });
  loseNextOrderResponse();
  await checkOut();
  await screen.findByText(/You will not get two orders/);
  await restart({ route });
};

test('gives one order and one stock decrement for a retry after a lost response and a restart', async () => {
  const { user, product } = await createShopper({ stock: 10, qty: 2 });
  await restartAfterLostResponse(user);

  await checkOut();

  expect(await screen.findByText(/this is that same order/)).toBeOnTheScreen();
  expect(await server.listOwnDocuments('orders', user.id)).toHaveLength(1);
  expect((await server.getDocument(`products/${product.id}`)).stock).toBe(8);
});

test('tells the patient in the cart that the attempt with a lost response placed its order', async () => {
  const { user } = await createShopper();

  await restartAfterLostResponse(user);

  expect(await screen.findByText(/There is no need to order again/)).toBeOnTheScreen();
});

test('fails an offline order and does not queue it', async () => {
  const { user } = await createShopper();
  const { services, store } = await renderApp({ user, route });
  await pressControl('Checkout');
  await pressControl('Deliver here');
  await screen.findByText('How will you pay?');
  act(() => services.networkMonitor.setOnline(false));

  await pressControl('Place order');

  expect(await screen.findByText(/We could not reach Kushal/)).toBeOnTheScreen();
  expect(store.getState().outbox.entries).toEqual([]);
  expect(await server.listOwnDocuments('orders', user.id)).toEqual([]);
});
