import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { buildTestProduct } from '../../../tests/support/buildTestProduct.js';
import { createTestVisit } from '../../../tests/support/createTestVisit.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { RECORD_ROUTES } from '../../routes/records.js';
import { selectPrescriptionRecordId } from '../../selectors/cart.js';
import { pressControl } from '../../../tests/support/interactions.js';

const { server, renderApp } = setUpClient();

const TWICE_DAILY = {
  doseAmount: 1,
  doseUnit: 'tablet',
  times: ['08:00', '20:00'],
  foodTiming: 'after',
};

const createItem = async (name, dayCount, stock) => {
  const productId = randomUUID();
  const product = buildTestProduct({ name, composition: '', discountPct: 0, stock });
  await server.writeDocuments({ [`products/${productId}`]: product });
  return { ...TWICE_DAILY, productId, name, dayCount };
};

const openOrderSheet = async items => {
  const { patient, doctor, appointment } = await createTestVisit(server);
  const recordId = randomUUID();
  await server.call(doctor, 'writePrescription', {
    recordId,
    appointmentId: appointment.id,
    items,
    advice: '',
  });
  const { store } = await renderApp({
    user: patient,
    route: { name: RECORD_ROUTES.RECORD, params: { recordId } },
  });
  await pressControl('Order these medicines');
  return { patient, recordId, store };
};

test('fills the cart with the packs of the course, and attaches the prescription', async () => {
  const items = [
    await createItem('Zorvex Tablet', 14, 50),
    await createItem('Quilan Tablet', 5, 0),
  ];
  const { patient, recordId, store } = await openOrderSheet(items);

  await pressControl('Add 1 medicine to cart');

  await waitFor(async () => {
    expect(await server.listOwnDocuments('cartItems', patient.id)).toMatchObject([
      { productId: items[0].productId, qty: 3 },
    ]);
  });
  expect(selectPrescriptionRecordId(store.getState())).toBe(recordId);
});

test('names what is out of stock, typed or over the quantity limit', async () => {
  await openOrderSheet([
    await createItem('Quilan Tablet', 5, 0),
    await createItem('Zorvex Tablet', 90, 50),
    { ...TWICE_DAILY, productId: null, name: 'Calcium 500 mg', dayCount: 5 },
  ]);

  expect(await screen.findByText('Not added: out of stock.')).toBeOnTheScreen();
  expect(screen.getByText(/You need 18 packs. An order allows 10/)).toBeOnTheScreen();
  expect(screen.getByText('Not added: please search for it by name.')).toBeOnTheScreen();
});
