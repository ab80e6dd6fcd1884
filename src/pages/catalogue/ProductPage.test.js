import { screen } from '@testing-library/react-native';

import { buildTestProduct } from '../../../tests/support/buildTestProduct.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { CATALOGUE_ROUTES } from '../../routes/catalogue.js';
import { selectCartQuantity } from '../../selectors/cart.js';
import { pressControl } from '../../../tests/support/interactions.js';

const { server, renderApp } = setUpClient();

const openProduct = (productId, options) =>
  renderApp({ route: { name: CATALOGUE_ROUTES.PRODUCT, params: { productId } }, ...options });

const createProduct = async fields => {
  const id = `product-page-${fields.name}-${fields.mrpPaise}`;
  await server.writeDocuments({ [`products/${id}`]: buildTestProduct(fields) });
  return id;
};

test('adds the product to the cart and raises its quantity', async () => {
  const { store } = await openProduct('sample-parasure-650');

  await pressControl('Add to cart');
  await pressControl('One more Parasure 650 Tablet');

  expect(selectCartQuantity(store.getState(), 'sample-parasure-650')).toBe(2);
});

test('starts a reminder from the product', async () => {
  await openProduct('sample-glucorin-500', { user: await server.createUser() });

  await pressControl('Set reminder');

  await screen.findByText('New reminder');
  expect(await screen.findByText('Glucorin 500 Tablet')).toBeOnTheScreen();
});

test.each([
  ['sample-febrinor-650', 'Out of stock'],
  ['sample-morvana-10', 'Not sold online'],
])('does not offer %s for the cart', async (productId, label) => {
  await openProduct(productId);

  expect(await screen.findByRole('button', { name: label })).toBeDisabled();
});

test('says that a discontinued product is no longer available', async () => {
  await openProduct('sample-gastrinor-40-capsule');

  expect(await screen.findByText('We no longer sell this')).toBeOnTheScreen();
});

test('suggests no other brand when the composition may be incomplete', async () => {
  await openProduct(
    await createProduct({
      name: 'Incerta Tablet',
      composition: 'Incertamide 40 mg',
      isCompositionComplete: false,
    })
  );

  expect(await screen.findByText(/we do not suggest other brands/)).toBeOnTheScreen();
});

test('loads more similar products on request', async () => {
  const fields = { name: 'Pagina Tablet', composition: 'Paginamide 5 mg' };
  const mrps = [1000, 2000, 3000, 4000, 5000, 6000, 7000, 8000];
  const [productId] = await Promise.all(
    mrps.map(mrpPaise => createProduct({ ...fields, mrpPaise }))
  );
  await openProduct(productId);

  await pressControl('Show more');

  expect(await screen.findByText('₹64')).toBeOnTheScreen();
});

test('shows no delivery offer outside the service area', async () => {
  await openProduct('sample-parasure-650', { pinCode: '743502' });

  expect(await screen.findByText('No delivery to 743502 yet')).toBeOnTheScreen();
});
