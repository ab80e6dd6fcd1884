import { dispatchAction } from '../../preview/openPreview.js';
import { SAMPLE_PRODUCTS } from '../../seed/catalogue.js';
import { LOGINS, SAMPLE_IDS } from '../../logins.js';
import { getDocument } from '../../../functions/src/common/documents.js';
import { listQueryScenarios } from '../listQueryScenarios.js';
import { listReplicaScenarios } from '../replicaScenarios.js';
import { pressButtons, scrollToEnd } from '../scenarioSteps.js';

/** Fills the cart on the device only, so that the seeded account's cart stays empty. */
const fillCart =
  (quantities = { 'sample-telvora-40': 2, 'sample-parasure-650': 1 }) =>
  async page => {
    for (const [productId, quantity] of Object.entries(quantities)) {
      await dispatchAction(page, 'cart/productAdded', {
        ...SAMPLE_PRODUCTS[productId],
        id: productId,
        pricedAt: Date.now(),
      });
      await dispatchAction(page, 'cart/guestQuantityChanged', { productId, quantity });
    }
  };

const fillCartWithPrescription = async page => {
  await fillCart()(page);
  await dispatchAction(page, 'cart/prescriptionAttached', 'sample-record-prescription');
};

const fillCartWithUnservedAddress = async page => {
  await fillCart()(page);
  const address = {
    id: 'unserved',
    label: 'Daughter',
    line: '7 Lodhi Road, New Delhi',
    pinCode: '110003',
    phone: LOGINS.patient.phone,
  };
  await dispatchAction(page, 'replica/documentsReceived', {
    collectionName: 'addresses',
    documents: [address],
    receivedAt: Date.now(),
  });
};

/** A toast keeps the language that it opened in, so each picture removes the line again. */
const removeCartLine = async page => {
  await fillCart()(page);
  const buttons = page.getByRole('button', { name: 'Parasure 650' });
  await buttons.last().waitFor();
  const [removeButton] = (await buttons.all()).slice(-2);
  await removeButton.click();
};

/** Opens a route that takes the whole order as a param. */
const openWithOrder = (name, orderId) => async (page, services) => {
  const order = await getDocument(services.firestore.doc(`orders/${orderId}`));
  await dispatchAction(page, 'runtime/routeRequested', { name, params: { order } });
};

const buildOrderScenario = (route, login) => (orderName, state, prepare) => ({
  route,
  login,
  params: { orderId: `sample-order-${orderName}` },
  state,
  prepare,
});

const buildPatientScenario = buildOrderScenario('Order', 'patient');
const buildUpiScenario = buildOrderScenario('UpiPayment', 'patient');
const buildOperatorScenario = buildOrderScenario('DispatchOrder', 'operator');

const checkout = { login: 'patient', setUp: fillCartWithPrescription };
const payment = {
  ...checkout,
  route: 'CheckoutPayment',
  params: { addressId: SAMPLE_IDS.address },
};
const board = { route: 'DispatchBoard', login: 'operator' };
const packing = {
  page: 'Packing',
  login: 'operator',
  setUp: openWithOrder('Packing', 'sample-order-confirmed'),
};

export const ordersScenarios = [
  { route: 'Cart', state: 'filled', setUp: fillCart() },
  { route: 'Cart', state: 'offline', setUp: fillCart() },
  { route: 'Cart', state: 'empty' },
  { route: 'Cart', state: 'toast', setUp: fillCart(), beforeCapture: removeCartLine },
  ...listReplicaScenarios('Cart', 'cartItems'),
  { route: 'Cart', state: 'attached', ...checkout },
  {
    route: 'Cart',
    state: 'blocked',
    setUp: fillCart({ 'sample-febrinor-500': 6, 'sample-gastrinor-40-capsule': 1 }),
    prepare: pressButtons('Checkout'),
  },
  { route: 'CheckoutAddress', state: 'filled', ...checkout },
  { route: 'CheckoutAddress', state: 'offline', ...checkout },
  ...listReplicaScenarios('CheckoutAddress', 'addresses'),
  { route: 'CheckoutAddress', state: 'empty', login: 'newPatient' },
  {
    route: 'CheckoutAddress',
    state: 'unserved',
    login: 'patient',
    setUp: fillCartWithUnservedAddress,
  },
  { ...payment, state: 'filled' },
  { ...payment, state: 'offline' },
  { ...payment, state: 'error', prepare: pressButtons('Place order') },
  {
    page: 'OrderConfirmation',
    state: 'upi',
    login: 'patient',
    setUp: openWithOrder('OrderConfirmation', 'sample-order-unpaid'),
  },
  {
    page: 'OrderConfirmation',
    state: 'cash',
    login: 'patient',
    setUp: openWithOrder('OrderConfirmation', 'sample-order-confirmed'),
  },
  ...listQueryScenarios({ route: 'Orders', login: 'patient', empty: { login: 'newPatient' } }),
  ...listQueryScenarios(buildPatientScenario('dispatched')),
  buildPatientScenario('delivered', 'items', pressButtons(/2 items/)),
  buildPatientScenario('rejected', 'rejected'),
  buildPatientScenario('refunded', 'cancelled'),
  buildPatientScenario('unpaid', 'unpaid'),
  buildPatientScenario('unpaid', 'cancelling', pressButtons('Cancel order')),
  ...listQueryScenarios(buildUpiScenario('unpaid')),
  buildUpiScenario('unpaid', 'returned', pressButtons('Open UPI app')),
  buildUpiScenario('unpaid', 'qr', pressButtons('Show QR code')),
  buildUpiScenario('delivered', 'closed'),
  ...listQueryScenarios({ ...board, empty: { prepare: pressButtons(/^Packed/) } }),
  { ...board, state: 'sort', prepare: pressButtons('Oldest first') },
  {
    ...board,
    state: 'search',
    prepare: page => page.getByLabel('Order number or phone').fill('9000000001'),
  },
  ...listQueryScenarios(buildOperatorScenario('review')),
  buildOperatorScenario('review', 'payment', scrollToEnd),
  buildOperatorScenario('review', 'matching', pressButtons('Match payment')),
  buildOperatorScenario('dispatched', 'dispatched'),
  { ...packing, state: 'empty' },
  { ...packing, state: 'offline' },
  {
    ...packing,
    state: 'filled',
    prepare: async page => {
      await page.getByLabel('Batch number').first().fill('HL2291');
      await page.getByLabel('Expiry (MMYY)').first().fill('1230');
    },
  },
  { ...packing, state: 'invalid', prepare: pressButtons('Mark packed') },
];
