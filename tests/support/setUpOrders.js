import { randomUUID } from 'node:crypto';

import { buildTestAddress } from './buildTestAddress.js';
import { buildTestProduct } from './buildTestProduct.js';
import { createTestRecord } from './createTestRecord.js';
import { setUpServer } from './setUpServer.js';

export const UTR = '123456789012';
export const BATCH = { productId: 'otc', number: 'HL2291', expiry: '2028-03' };

const UNIT_PRICE_PAISE = 8000;
const PRODUCT_FIELDS = { mrpPaise: 10000, discountPct: 20, stock: 30 };

/**
 * Extends `setUpServer` with a patient, an operator, a served pin code, and the products `otc` and
 * `rx` (prescription only), each at ₹80 with a stock of 30.
 */
export const setUpOrders = () => {
  const server = setUpServer();
  const patient = { id: 'patient', role: 'patient' };
  const operator = { id: 'operator', role: 'operator' };

  const createPatient = async id => {
    const address = buildTestAddress({ userId: id });
    await server.writeDocuments({ [`addresses/${id}-address`]: address });
    return server.createUser({ id });
  };

  const writeProduct = (id, fields) =>
    server.writeDocuments({
      [`products/${id}`]: buildTestProduct({ ...PRODUCT_FIELDS, rxRequired: false, ...fields }),
    });

  beforeEach(() =>
    Promise.all([
      createPatient(patient.id),
      server.createUser(operator),
      server.writeDocuments({ 'serviceAreas/700019': { pinCode: '700019', active: true } }),
      writeProduct('otc'),
      writeProduct('rx', { rxRequired: true }),
    ])
  );

  /** Places a cash order for two of `otc`, unless the parameters differ. Returns the order. */
  const placeOrder = async ({ user = patient, productId = 'otc', qty = 2, ...data } = {}) => {
    const { order } = await server.call(user, 'placeOrder', {
      idempotencyKey: randomUUID(),
      lines: [{ productId, qty }],
      addressId: `${user.id}-address`,
      prescriptionRecordId: null,
      payMethod: 'cod',
      expectedTotalPaise: UNIT_PRICE_PAISE * qty,
      ...data,
    });
    return order;
  };

  const createPrescription = (userId = patient.id) =>
    createTestRecord({ userId, type: 'prescription' }, server.services);

  const getOrder = ({ id }) => server.getDocument(`orders/${id}`);

  const callAsOperator = async (name, order, data) => {
    const { revision } = await getOrder(order);
    return server.call(operator, name, { orderId: order.id, revision, ...data });
  };

  return {
    ...server,
    patient,
    operator,
    createPatient,
    createPrescription,
    writeProduct,
    placeOrder,
    getOrder,
    callAsOperator,
    callAsPatient: (name, order, data) =>
      server.call(patient, name, { orderId: order.id, ...data }),
    placePrescriptionOrder: async data =>
      placeOrder({
        productId: 'rx',
        prescriptionRecordId: (await createPrescription()).id,
        ...data,
      }),
    advanceTo: async (order, status) => {
      while ((await getOrder(order)).status !== status) {
        await callAsOperator('advanceOrder', order, { batches: [BATCH] });
      }
    },
    getStock: async (productId = 'otc') =>
      (await server.getDocument(`products/${productId}`)).stock,
    listNotificationTypes: () =>
      server.services.pushGateway.sentNotifications.map(({ type }) => type),
    listOrderFiles: async () =>
      (await server.listDocuments('files')).filter(({ kind }) => kind === 'order'),
  };
};

/** Resolves to `fulfilled` or the refusal's reason for each of `requests`, sorted. */
export const listOutcomes = async requests =>
  (await Promise.allSettled(requests))
    .map(({ status, reason }) => (status === 'fulfilled' ? status : reason.reason))
    .sort();
