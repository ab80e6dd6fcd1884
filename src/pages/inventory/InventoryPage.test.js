import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTestProduct } from '../../../tests/support/buildTestProduct.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { INVENTORY_ROUTES } from '../../routes/inventory.js';

const { server, renderApp } = setUpClient();

/** Stores a product that a search for its `name` finds alone. */
const storeProduct = async fields => {
  const id = randomUUID();
  const name = `Q${id.slice(0, 8)} Tablet`;
  await server.writeDocuments({ [`products/${id}`]: buildTestProduct({ name, ...fields }) });
  return { id, name, path: `products/${id}` };
};

const openAsOperator = async (name, params) =>
  renderApp({ user: await server.createUser({ role: 'operator' }), route: { name, params } });

const pressButton = async name => fireEvent.press(await screen.findByRole('button', { name }));

const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

const searchFor = async name => {
  await typeText('Search by name', name.toUpperCase());
  await waitFor(() => expect(screen.getAllByText(/ Tablet$/)).toHaveLength(1));
  await screen.findByText(name);
};

describe('the Catalogue tab', () => {
  test('adds to the stock on top of a sale made while the list was open', async () => {
    const { name, path } = await storeProduct({ stock: 100 });
    await openAsOperator(INVENTORY_ROUTES.INVENTORY);
    await searchFor(name);
    await server.services.firestore.doc(path).update({ stock: 97 });

    await pressButton(`Change the stock of ${name}`);
    await typeText('Number of packs', '২০');
    await pressButton('Update stock');

    expect(await screen.findByText('117 in stock')).toBeOnTheScreen();
  });

  test('lists only products that are running out under Low stock', async () => {
    await openAsOperator(INVENTORY_ROUTES.INVENTORY);

    await pressButton('Low stock');

    expect(await screen.findAllByText('Out of stock')).not.toHaveLength(0);
    expect(screen.queryByText(/^\d+ in stock$/)).toBeNull();
  });

  test('finds a product that is not on sale', async () => {
    const { name } = await storeProduct({ active: false });
    await openAsOperator(INVENTORY_ROUTES.INVENTORY);

    await pressButton('Not on sale');
    await typeText('Search by name', name);

    expect(await screen.findByText(name)).toBeOnTheScreen();
  });

  test('confirms the listed compositions', async () => {
    const { name, path } = await storeProduct({ isCompositionComplete: false });
    await openAsOperator(INVENTORY_ROUTES.INVENTORY);
    await pressButton('To confirm');
    await searchFor(name);

    await pressButton('Select listed');
    await pressButton('Confirm 1');

    await screen.findByText('1 composition confirmed');
    expect((await server.getDocument(path)).compositionKey).toEqual(expect.any(String));
  });
});

describe('the product editor', () => {
  test('shows a new product in the list', async () => {
    const name = `Q${randomUUID().slice(0, 8)} Tablet`;
    await openAsOperator(INVENTORY_ROUTES.INVENTORY);
    await typeText('Search by name', name);
    await screen.findByText('No name starts like that');

    await pressButton('Add product');
    await typeText('Product name', name);
    await typeText('MRP (₹)', '1,055');
    await typeText('Discount (%)', '15');
    await pressButton('Save');

    expect(await screen.findByText('₹896.75')).toBeOnTheScreen();
  });

  test("keeps another operator's edit of a field that was not touched", async () => {
    const { id, name, path } = await storeProduct({ mrpPaise: 10000 });
    await openAsOperator(INVENTORY_ROUTES.PRODUCT_EDITOR, { productId: id });
    await typeText('Discount (%)', '50');
    await server.services.firestore.doc(path).update({ mrpPaise: 12000 });

    await pressButton('Save');

    await screen.findByText(`${name} saved`);
    expect((await server.getDocument(path)).pricePaise).toBe(6000);
  });

  test('a new piece of equipment needs no prescription', async () => {
    await openAsOperator(INVENTORY_ROUTES.PRODUCT_EDITOR);

    await pressButton('Equipment');

    expect(screen.getByRole('switch', { name: 'Prescription needed' })).not.toBeChecked();
  });

  test('shows the error of a discount above 90 beside its field', async () => {
    await openAsOperator(INVENTORY_ROUTES.PRODUCT_EDITOR);

    await typeText('Discount (%)', '91');
    await pressButton('Save');

    expect(await screen.findByText('Use a whole number from 0 to 90.')).toBeOnTheScreen();
  });
});

test('the Suppliers page shows a new supplier', async () => {
  const name = `Q${randomUUID().slice(0, 8)} Distributors`;
  await openAsOperator(INVENTORY_ROUTES.SUPPLIERS);
  await typeText('Search suppliers', name);

  await pressButton('Add supplier');
  await typeText('Business name', name);
  await pressButton('Save');

  expect(await screen.findByText(name)).toBeOnTheScreen();
});
