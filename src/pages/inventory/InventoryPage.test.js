import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { buildTestProduct } from '../../../tests/support/buildTestProduct.js';
import { enterText, pressControl } from '../../../tests/support/interactions.js';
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

const searchFor = async name => {
  await enterText('Search by name', name.toUpperCase());
  await waitFor(() => expect(screen.getAllByText(/ Tablet$/)).toHaveLength(1));
  await screen.findByText(name);
};

describe('the Catalogue tab', () => {
  test('adds to the stock on top of a sale made while the list was open', async () => {
    const { name, path } = await storeProduct({ stock: 100 });
    await openAsOperator(INVENTORY_ROUTES.INVENTORY);
    await searchFor(name);
    await server.services.firestore.doc(path).update({ stock: 97 });

    await pressControl(`Change the stock of ${name}`);
    await enterText('Number of packs', '২০');
    await pressControl('Update stock');

    expect(await screen.findByText('117 in stock')).toBeOnTheScreen();
  });

  test('lists only products that are running out under Low stock', async () => {
    await openAsOperator(INVENTORY_ROUTES.INVENTORY);

    await pressControl('Low stock');

    expect(await screen.findAllByText('Out of stock')).not.toHaveLength(0);
    expect(screen.queryByText(/^\d+ in stock$/)).not.toBeOnTheScreen();
  });

  test('lists the most expensive product first when sorted by highest price', async () => {
    const { name } = await storeProduct({ mrpPaise: 99000000 });
    await openAsOperator(INVENTORY_ROUTES.INVENTORY);

    await pressControl('By name');
    await pressControl('Highest price', 'radio');

    await waitFor(() =>
      expect(
        screen.getAllByLabelText(/^Change the stock of /)[0].props.accessibilityLabel
      ).toContain(name)
    );
  });

  test('applies a search typed while sorted by price', async () => {
    const { name } = await storeProduct();
    await openAsOperator(INVENTORY_ROUTES.INVENTORY);
    await pressControl('By name');
    await pressControl('Lowest price', 'radio');

    await searchFor(name);

    expect(screen.getByText(name)).toBeOnTheScreen();
  });

  test('finds a product that is not on sale', async () => {
    const { name } = await storeProduct({ active: false });
    await openAsOperator(INVENTORY_ROUTES.INVENTORY);

    await pressControl('Not on sale');
    await enterText('Search by name', name);

    expect(await screen.findByText(name)).toBeOnTheScreen();
  });

  test('confirms the listed compositions', async () => {
    const { name, path } = await storeProduct({ isCompositionComplete: false });
    await openAsOperator(INVENTORY_ROUTES.INVENTORY);
    await pressControl('To confirm');
    await searchFor(name);

    await pressControl('Select listed');
    await pressControl('Confirm 1');

    await screen.findByText('1 composition confirmed');
    expect((await server.getDocument(path)).compositionKey).toEqual(expect.any(String));
  });
});

describe('the product editor', () => {
  test('shows a new product in the list', async () => {
    const name = `Q${randomUUID().slice(0, 8)} Tablet`;
    await openAsOperator(INVENTORY_ROUTES.INVENTORY);
    await enterText('Search by name', name);
    await screen.findByText('No name starts like that');

    await pressControl('Add product');
    await enterText('Product name', name);
    await enterText('MRP (₹)', '1,055');
    await enterText('Discount (%)', '15');
    await pressControl('Save');

    expect(await screen.findByText('₹896.75')).toBeOnTheScreen();
  });

  test("keeps another operator's edit of a field that was not touched", async () => {
    const { id, name, path } = await storeProduct({ mrpPaise: 10000 });
    await openAsOperator(INVENTORY_ROUTES.PRODUCT_EDITOR, { productId: id });
    await enterText('Discount (%)', '50');
    await server.services.firestore.doc(path).update({ mrpPaise: 12000 });

    await pressControl('Save');

    await screen.findByText(`${name} saved`);
    expect((await server.getDocument(path)).pricePaise).toBe(6000);
  });

  test('a new piece of equipment needs no prescription', async () => {
    await openAsOperator(INVENTORY_ROUTES.PRODUCT_EDITOR);

    await pressControl('Equipment');

    expect(screen.getByRole('switch', { name: 'Prescription needed' })).not.toBeChecked();
  });

  test('shows the error of a discount above 90 beside its field', async () => {
    await openAsOperator(INVENTORY_ROUTES.PRODUCT_EDITOR);

    await enterText('Discount (%)', '91');
    await pressControl('Save');

    expect(await screen.findByText('Use a whole number from 0 to 90.')).toBeOnTheScreen();
  });
});

test('the Suppliers page shows a new supplier', async () => {
  const name = `Q${randomUUID().slice(0, 8)} Distributors`;
  await openAsOperator(INVENTORY_ROUTES.SUPPLIERS);
  await enterText('Search suppliers', name);

  await pressControl('Add supplier');
  await enterText('Business name', name);
  await pressControl('Save');

  expect(await screen.findByText(name)).toBeOnTheScreen();
});
