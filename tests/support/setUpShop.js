import { randomInt, randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { buildTestAddress } from './buildTestAddress.js';
import { buildTestProduct } from './buildTestProduct.js';
import { createTestRecord } from './createTestRecord.js';
import { pressControl } from './interactions.js';
import { setUpClient } from './setUpClient.js';

/** Goes from the cart through the address to "Place order". */
export const checkOut = async (payMethodName = /Cash on delivery/) => {
  await pressControl('Checkout');
  await pressControl('Deliver here');
  await pressControl(payMethodName, 'radio');
  await pressControl('Place order');
};

/** Extends `setUpClient` with patients who have their own product, cart and orders. */
export const setUpShop = () => {
  const { server, renderApp } = setUpClient();

  /** Creates a patient with an address, and a product at ₹80 of which the cart holds `qty`. */
  const createShopper = async ({ qty = 2, pinCode = '700019', ...productFields } = {}) => {
    const user = await server.createUser();
    const userId = user.id;
    const productId = randomUUID();
    const productDocument = buildTestProduct({
      name: 'Testora 10 Tablet',
      composition: '',
      ...productFields,
    });
    const phone = `+91${randomInt(9e9, 1e10)}`;
    await server.writeDocuments({
      [`products/${productId}`]: productDocument,
      [`addresses/${userId}`]: buildTestAddress({ userId, pinCode, phone }),
      ...(qty > 0 && { [`cartItems/${userId}_${productId}`]: { userId, productId, qty } }),
    });
    return { user, product: { ...productDocument, id: productId } };
  };

  /** Creates a shopper with an empty cart and one order for two units. */
  const createOrder = async ({ payMethod = 'cod', ...productFields } = {}) => {
    const { user, product } = await createShopper({ qty: 0, ...productFields });
    const record = await createTestRecord({ userId: user.id }, server.services);
    const { order } = await server.call(user, 'placeOrder', {
      idempotencyKey: randomUUID(),
      lines: [{ productId: product.id, qty: 2 }],
      addressId: user.id,
      prescriptionRecordId: record.id,
      payMethod,
      expectedTotalPaise: 2 * product.pricePaise,
    });
    return { user, product, order };
  };

  const getOrder = ({ id }) => server.getDocument(`orders/${id}`);

  return {
    server,
    renderApp,
    createShopper,
    createOrder,
    getOrder,
    updateProduct: ({ id }, fields) => server.updateDocument(`products/${id}`, fields),
    callAsOperator: async (name, order, data) => {
      const operator = await server.createUser({ role: 'operator' });
      const { revision } = await getOrder(order);
      return server.call(operator, name, { orderId: order.id, revision, ...data });
    },
    waitForOrder: (order, expectedFields) =>
      waitFor(async () => expect(await getOrder(order)).toMatchObject(expectedFields)),
  };
};
