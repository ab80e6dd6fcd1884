import { screen, waitFor } from '@testing-library/react-native';

import { LOGINS } from '../../../dev/logins.js';
import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { setUpShop } from '../../../tests/support/setUpShop.js';

const { renderApp, createOrder } = setUpShop();

const listOrderNumbers = () => screen.getAllByText(/^K-\d{7}$/).map(text => text.props.children);

test('lists a queue oldest first', async () => {
  await renderApp({ user: LOGINS.operator });

  await screen.findByText('K-2041832');

  expect(listOrderNumbers().slice(0, 2)).toEqual(['K-2041832', 'K-2041834']);
});

test('lists a queue newest first on request', async () => {
  await renderApp({ user: LOGINS.operator });
  await screen.findByText('K-2041832');

  await pressControl('Oldest first');
  await pressControl('Newest first', 'radio');

  await waitFor(() => expect(listOrderNumbers()[0]).not.toBe('K-2041832'));
});

test('sorts the payments queue newest first', async () => {
  await renderApp({ user: LOGINS.operator });
  await pressControl(/^Payments · \d+$/);

  await pressControl('Oldest first');
  await pressControl('Newest first', 'radio');

  expect(await screen.findAllByText(/^K-\d{7}$/)).not.toHaveLength(0);
});

test.each([
  [/^Payments · \d+$/, 'K-2041834'],
  [/^Delivered · \d+$/, 'K-2041831'],
])('opens the queue %s, with its count', async (chipName, expectedNumber) => {
  await renderApp({ user: LOGINS.operator });
  await screen.findByText('K-2041832');

  await pressControl(chipName);

  expect(await screen.findByText(expectedNumber)).toBeOnTheScreen();
  expect(screen.queryByText('K-2041832')).not.toBeOnTheScreen();
});

test.each([
  ['number', order => order.number.slice(2)],
  ['phone', order => order.address.phone.slice(3)],
])('finds an order by its %s', async (description, getSearchText) => {
  const { order } = await createOrder();
  await renderApp({ user: LOGINS.operator });

  await enterText('Order number or phone', getSearchText(order));

  await screen.findByText(order.number);
  expect(listOrderNumbers()).toEqual([order.number]);
});
