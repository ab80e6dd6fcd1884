import { FieldValue } from 'firebase-admin/firestore';

import { buildTestProduct } from '../../support/buildTestProduct.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();
let operator;

beforeEach(async () => {
  operator = await server.createUser({ role: 'operator' });
  await server.writeDocuments({ 'products/stored': buildTestProduct({ itemCode: 'H1' }) });
});

const getStoredProduct = () => server.getDocument('products/stored');
const getRecentKeys = async () => (await server.getDocument('searchShards/recent')).keys;

describe('createProduct', () => {
  const createProduct = fields =>
    server.call(operator, 'createProduct', {
      itemCode: null,
      name: 'Telvora 40 Tablet',
      category: 'medicine',
      composition: 'Telmisartan 40mg',
      isCompositionComplete: true,
      packLabel: '1*10',
      manufacturer: 'Hooghly Labs',
      supplierId: null,
      rxRequired: true,
      drugSchedule: 'none',
      mrpPaise: 10000,
      discountPct: 20,
      stock: 5,
      active: true,
      ...fields,
    });

  test('stores the product with its derived fields', async () => {
    const { productId } = await createProduct();

    expect(await server.getDocument(`products/${productId}`)).toMatchObject({
      pricePaise: 8000,
      packSize: 10,
      compositionKey: 'telmisartan 40mg|oral tablet|plain',
    });
  });

  test('makes the product searchable at once', async () => {
    await createProduct();

    expect(await getRecentKeys()).toContain('telvora');
  });

  test('a repeated request returns the same product', async () => {
    expect(await createProduct()).toEqual(await createProduct());
  });

  test.each([
    ['an item code in use', { itemCode: 'h1' }, 'product_exists'],
    ['an unknown supplier', { supplierId: 'missing' }, 'not_found'],
    ['a zero MRP', { mrpPaise: 0 }, 'invalid_argument'],
    ['a discount of 91', { discountPct: 91 }, 'invalid_argument'],
    ['a blank name', { name: ' ' }, 'invalid_argument'],
  ])('refuses %s', async (description, fields, reason) => {
    await expect(createProduct(fields)).rejects.toMatchObject({ reason });
  });
});

describe('updateProduct', () => {
  const updateProduct = changes =>
    server.call(operator, 'updateProduct', { productId: 'stored', changes });

  test('recomputes the price', async () => {
    await updateProduct({ discountPct: 50 });

    expect((await getStoredProduct()).pricePaise).toBe(5000);
  });

  test('audits the changed fields, before and after', async () => {
    await updateProduct({ discountPct: 50, mrpPaise: 10000 });

    const [{ before, after }] = await server.listDocuments('auditEvents');
    expect({ before, after }).toEqual({ before: { discountPct: 20 }, after: { discountPct: 50 } });
  });

  test('makes a new name searchable at once', async () => {
    await updateProduct({ name: 'Febrinor 650 Tablet' });

    expect((await getStoredProduct()).searchKeys).toContain('febrinor');
    expect(await getRecentKeys()).toContain('febrinor');
  });

  test("cannot lower a controlled salt's schedule", async () => {
    await updateProduct({ composition: 'Morphine 10 mg', drugSchedule: 'none' });

    expect((await getStoredProduct()).drugSchedule).toBe('narcotic');
  });

  test('refuses to set the stock', async () => {
    await expect(updateProduct({ stock: 5 })).rejects.toMatchObject({ reason: 'invalid_argument' });
  });
});

describe('adjustStock', () => {
  const adjustStock = difference =>
    server.call(operator, 'adjustStock', {
      productId: 'stored',
      difference,
      reason: 'recount',
      idempotencyKey: 'key',
    });

  test('keeps concurrent sales', async () => {
    const sellOne = () =>
      server.updateDocument('products/stored', { stock: FieldValue.increment(-1) });

    await Promise.all([adjustStock(20), sellOne(), sellOne(), sellOne()]);

    expect((await getStoredProduct()).stock).toBe(117);
  });

  test('applies a repeated request once', async () => {
    await Promise.all([adjustStock(20), adjustStock(20)]);

    expect((await getStoredProduct()).stock).toBe(120);
  });

  test('refuses to take the stock below zero', async () => {
    await expect(adjustStock(-101)).rejects.toMatchObject({
      reason: 'stock_out_of_range',
      details: { stock: 100 },
    });
  });
});

test('confirmCompositions gives the unconfirmed products their keys', async () => {
  await server.writeDocuments({
    'products/cut': buildTestProduct({ isCompositionComplete: false }),
  });

  const result = await server.call(operator, 'confirmCompositions', {
    productIds: ['cut', 'stored', 'missing'],
  });

  expect(result).toEqual({ confirmedCount: 1 });
  expect((await server.getDocument('products/cut')).compositionKey).toBe(
    'paracetamol 650mg|oral tablet|plain'
  );
});

describe('saveSupplier', () => {
  const saveSupplier = (name, supplierId = null) =>
    server.call(operator, 'saveSupplier', { supplierId, name, kind: 'supplier', active: true });

  test('renames a supplier', async () => {
    const { supplierId } = await saveSupplier('Bagbazar');

    await saveSupplier('Bagbazar Distributors', supplierId);

    expect(await server.listDocuments('suppliers')).toMatchObject([
      { id: supplierId, name: 'Bagbazar Distributors' },
    ]);
  });

  test('refuses a new supplier with a name in use', async () => {
    await saveSupplier('Bagbazar');

    await expect(saveSupplier('BAGBAZAR')).rejects.toMatchObject({ reason: 'supplier_exists' });
  });

  test('refuses a rename to a name in use', async () => {
    await saveSupplier('Bagbazar');
    const { supplierId } = await saveSupplier('Howrah');

    await expect(saveSupplier('Bagbazar', supplierId)).rejects.toMatchObject({
      reason: 'supplier_exists',
    });
  });
});
