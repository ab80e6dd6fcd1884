import { listOutcomes, setUpOrders } from '../../support/setUpOrders.js';
import { TEST_START_TIME } from '../../support/setUpServer.js';

const server = setUpOrders();
const { placeOrder, getOrder, getStock } = server;

test('stores the order with its amounts, number and time', async () => {
  expect(await getOrder(await placeOrder())).toMatchObject({
    userId: 'patient',
    number: expect.stringMatching(/^K-\d{7}$/),
    subtotalPaise: 20000,
    discountPaise: 4000,
    deliveryPaise: 0,
    totalPaise: 16000,
    status: 'placed',
    statusTimes: { placed: TEST_START_TIME },
    paymentStatus: 'pending',
  });
});

test('puts the total in the notification as amountPaise, which the inbox formats', async () => {
  await placeOrder();

  expect(server.services.pushGateway.sentNotifications).toMatchObject([
    { params: { amountPaise: 16000 } },
  ]);
});

test('takes the quantity from stock', async () => {
  await placeOrder({ qty: 3 });

  expect(await getStock()).toBe(27);
});

test('charges 8970 paise for 10 units of MRP 1055 at 15% off', async () => {
  await server.writeProduct('otc', { mrpPaise: 1055, discountPct: 15 });

  expect((await placeOrder({ qty: 10, expectedTotalPaise: 8970 })).totalPaise).toBe(8970);
});

test('keeps its prices and address after the originals change', async () => {
  const order = await placeOrder();
  await server.updateDocument('products/otc', { mrpPaise: 1 });
  await server.updateDocument('addresses/patient-address', { line: 'Elsewhere' });

  expect(await getOrder(order)).toMatchObject({
    items: [{ mrpPaise: 10000 }],
    address: { line: '14 Dover Lane' },
  });
});

test.each([
  ['a quantity of 0', { qty: 0 }],
  ['a quantity of 11', { qty: 11 }],
  ['a fractional quantity', { qty: 1.5 }],
  ['no lines', { lines: [] }],
  ['a product on two lines', { lines: Array(2).fill({ productId: 'otc', qty: 10 }) }],
  ['a price on a line', { lines: [{ productId: 'otc', qty: 2, mrpPaise: 1 }] }],
  ['a payment status', { paymentStatus: 'paid' }],
])('refuses %s', async (description, data) => {
  await expect(placeOrder(data)).rejects.toMatchObject({ reason: 'invalid_argument' });
});

test('refuses a total that differs from the one that the patient saw', async () => {
  await server.updateDocument('products/otc', { discountPct: 10 });

  await expect(placeOrder()).rejects.toMatchObject({
    reason: 'total_changed',
    details: { totalPaise: 18000 },
  });
});

test.each([
  [{ stock: 1 }, 'insufficient_stock'],
  [{ stock: 0 }, 'out_of_stock'],
  [{ active: false }, 'unavailable'],
  [{ drugSchedule: 'X' }, 'unavailable'],
  [{ drugSchedule: 'narcotic' }, 'unavailable'],
])('flags a product with %j as %s', async (fields, problem) => {
  await server.updateDocument('products/otc', fields);

  await expect(placeOrder()).rejects.toMatchObject({
    reason: 'items_unavailable',
    details: { problems: [{ productId: 'otc', problem }] },
  });
});

test('takes no stock when another line is refused', async () => {
  const lines = ['otc', 'missing'].map(productId => ({ productId, qty: 1 }));

  await expect(placeOrder({ lines })).rejects.toMatchObject({ reason: 'items_unavailable' });
  expect(await getStock()).toBe(30);
});

test.each([
  ['outside the service area', 'addresses/patient-address', { pinCode: '110001' }],
  ['in an inactive service area', 'serviceAreas/700019', { active: false }],
])('refuses an address %s', async (description, documentPath, fields) => {
  await server.updateDocument(documentPath, fields);

  await expect(placeOrder()).rejects.toMatchObject({ reason: 'area_not_served' });
});

test("refuses another user's address", async () => {
  await server.createPatient('other');

  await expect(placeOrder({ addressId: 'other-address' })).rejects.toMatchObject({
    reason: 'address_not_found',
  });
});

describe('prescription', () => {
  test('is required for a prescription-only item', async () => {
    await expect(placeOrder({ productId: 'rx' })).rejects.toMatchObject({
      reason: 'prescription_required',
    });
  });

  test('must belong to the caller', async () => {
    const { id } = await server.createPrescription('other');

    await expect(placeOrder({ productId: 'rx', prescriptionRecordId: id })).rejects.toMatchObject({
      reason: 'prescription_not_found',
    });
  });

  test("is copied to the order's own files", async () => {
    const order = await server.placePrescriptionOrder();

    const [file] = await server.listOrderFiles();
    expect(order.prescription).toMatchObject({ status: 'pending', fileIds: [file.id] });
  });

  test("from a doctor is copied as text, without the doctor's account id", async () => {
    const { id } = await server.createPrescription();
    await server.updateDocument(`records/${id}`, {
      fileIds: [],
      prescription: { appointmentId: 'visit', doctor: { id: 'doctor', name: 'Sen' }, items: [] },
    });

    const order = await placeOrder({ productId: 'rx', prescriptionRecordId: id });

    expect(order.prescription.content).toEqual({ doctor: { name: 'Sen' }, items: [] });
  });

  test('is not shown to the pharmacy when no item needs it', async () => {
    const order = await server.placePrescriptionOrder({ productId: 'otc' });

    expect(order.prescription).toBeNull();
  });

  test('leaves no copy for an order that loses the last stock', async () => {
    await server.updateDocument('products/rx', { stock: 2 });

    await listOutcomes([server.placePrescriptionOrder(), server.placePrescriptionOrder()]);

    expect(await server.listOrderFiles()).toHaveLength(1);
  });
});

describe('idempotency', () => {
  const idempotencyKey = 'key';

  test('returns the first order for a retry, after that order took the last stock', async () => {
    await server.updateDocument('products/otc', { stock: 2 });
    const order = await placeOrder({ idempotencyKey });

    expect(await placeOrder({ idempotencyKey })).toEqual(order);
  });

  test('has one effect for 5 concurrent requests with one key', async () => {
    await Promise.all(
      Array.from({ length: 5 }, () => server.placePrescriptionOrder({ idempotencyKey }))
    );

    expect(await server.listDocuments('orders')).toHaveLength(1);
    expect(await getStock('rx')).toBe(28);
    expect(await server.listOrderFiles()).toHaveLength(1);
    expect(server.listNotificationTypes()).toEqual(['order_placed']);
  });

  test('gives two users with the same key their own orders', async () => {
    await placeOrder({ idempotencyKey });
    const user = await server.createPatient('other');

    expect((await placeOrder({ idempotencyKey, user })).userId).toBe('other');
  });
});

describe('50 concurrent orders of one product', () => {
  const placeFiftyOrders = async stock => {
    await server.updateDocument('products/otc', { stock });
    const users = await Promise.all(
      Array.from({ length: 50 }, (_, index) => server.createPatient(`buyer-${index}`))
    );
    return listOutcomes(users.map(user => placeOrder({ user, qty: 1 })));
  };

  test('all succeed while stock lasts', async () => {
    expect(await placeFiftyOrders(50)).toEqual(Array(50).fill('fulfilled'));
    expect(await getStock()).toBe(0);
  });

  test('sell exactly a stock of 30', async () => {
    expect(await placeFiftyOrders(30)).toEqual([
      ...Array(30).fill('fulfilled'),
      ...Array(20).fill('items_unavailable'),
    ]);
    expect(await getStock()).toBe(0);
    expect(await server.listDocuments('orders')).toHaveLength(30);
  });
});
