import { randomUUID } from 'node:crypto';

import { createDoctor } from '../../dev/seed/doctors/createDoctor.js';
import { buildTestProduct } from '../support/buildTestProduct.js';
import { createTestRecord } from '../support/createTestRecord.js';
import { clickButtons, setUpPreview } from '../support/setUpPreview.js';

const TEST_TIMEOUT_MS = 300000;
const UTR = String(Date.now()).slice(-12);

const { server, openApp } = setUpPreview();

let page;

beforeEach(async () => {
  page = await openApp(await server.createUser({ role: 'operator' }));
});

const createProduct = async fields => {
  const id = randomUUID();
  const product = buildTestProduct({ composition: '', stock: 10, ...fields });
  await server.writeDocuments({ [`products/${id}`]: product });
  return { ...product, id };
};

const placePaidPrescriptionOrder = async () => {
  const patient = await server.createUser();
  const userId = patient.id;
  const product = await createProduct({ name: 'Testora 10 Tablet', rxRequired: true });
  const record = await createTestRecord({ userId }, server.services);
  const address = await server.getDocument('addresses/sample-address-home');
  await server.writeDocuments({ [`addresses/${userId}`]: { ...address, userId } });
  const { order } = await server.call(patient, 'placeOrder', {
    idempotencyKey: randomUUID(),
    lines: [{ productId: product.id, qty: 1 }],
    addressId: userId,
    prescriptionRecordId: record.id,
    payMethod: 'online',
    expectedTotalPaise: product.pricePaise,
  });
  await server.call(patient, 'submitOrderUtr', { orderId: order.id, utr: UTR });
  return order;
};

test(
  'an operator takes an order from the board to its delivery',
  async () => {
    const order = await placePaidPrescriptionOrder();

    await clickButtons(page, new RegExp(order.number), 'Approve', 'Confirm order');
    await page.getByRole('button', { name: 'Confirm order' }).waitFor({ state: 'hidden' });
    await clickButtons(page, 'Match payment', 'Yes, credited', 'Pack order');
    await page.getByLabel('Batch number').fill('hl2291');
    await page.getByLabel('Expiry (MMYY)').fill('1235');
    await clickButtons(page, 'Mark packed', 'Send out for delivery');
    await clickButtons(page, 'Mark delivered', 'Yes, delivered');
    await page.getByRole('button', { name: 'Mark delivered' }).waitFor({ state: 'hidden' });

    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    expect(await server.getDocument(`orders/${order.id}`)).toMatchObject({
      status: 'delivered',
      paymentStatus: 'paid',
      prescription: { status: 'approved' },
    });
  },
  TEST_TIMEOUT_MS
);

test('an operator approves a doctor from the verification queue', async () => {
  const { id } = await server.createUser();
  const name = `Uma ${id.slice(0, 8)}`;
  await createDoctor({ id, name, verification: 'pending' }, server.services);

  await page.getByRole('tab', { name: 'Verify' }).click();
  await clickButtons(page, new RegExp(name), 'Approve', 'Yes, list the doctor');
  await page.getByRole('button', { name: 'Suspend doctor' }).waitFor();

  expect((await server.getDocument(`users/${id}`)).role).toBe('doctor');
});

test('an operator restocks a product from the low-stock list', async () => {
  const product = await createProduct({ name: `Abalow ${UTR} Tablet`, stock: 0 });

  await page.getByRole('tab', { name: 'Catalogue' }).click();
  await clickButtons(page, 'Low stock', `Change the stock of ${product.name}`);
  await page.getByLabel('Number of packs').fill('24');
  await page.getByRole('dialog').getByRole('button').last().click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  expect((await server.getDocument(`products/${product.id}`)).stock).toBe(24);
});
