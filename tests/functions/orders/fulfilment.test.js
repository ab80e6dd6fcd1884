import { operatorActions } from '../../../functions/src/orders/operatorActions.js';
import { BATCH, listOutcomes, setUpOrders, UTR } from '../../support/setUpOrders.js';

const server = setUpOrders();
const { placeOrder, callAsOperator, callAsPatient, getOrder, getStock, advanceTo } = server;

const placeOrderIn = async status => {
  const order = await placeOrder();
  await advanceTo(order, status);
  return order;
};

test('timestamps and announces each status up to delivery', async () => {
  const statuses = ['placed', 'confirmed', 'packed', 'out_for_delivery', 'delivered'];

  const order = await getOrder(await placeOrderIn('delivered'));

  expect(new Set(Object.keys(order.statusTimes))).toEqual(new Set(statuses));
  expect(server.listNotificationTypes()).toEqual(statuses.map(status => `order_${status}`));
});

test('gives one transition when two operators advance one order', async () => {
  const order = await placeOrder();
  const operators = [server.operator, await server.createUser({ role: 'operator' })];
  const data = { orderId: order.id, revision: order.revision, batches: [BATCH] };

  const outcomes = await listOutcomes(
    operators.map(operator => server.call(operator, 'advanceOrder', data))
  );

  expect(outcomes).toEqual(['fulfilled', 'order_changed']);
  expect((await getOrder(order)).status).toBe('confirmed');
  expect(await server.listDocuments('auditEvents')).toHaveLength(1);
});

test('audits who changed which fields', async () => {
  const order = await placeOrderIn('confirmed');

  expect(await server.listDocuments('auditEvents')).toEqual([
    expect.objectContaining({
      actorId: 'operator',
      action: 'advance_order',
      targetPath: `orders/${order.id}`,
      before: { status: 'placed' },
      after: { status: 'confirmed' },
    }),
  ]);
});

test('refuses every operator action to a patient, a doctor and a demoted operator', async () => {
  await server.writeDocuments({ 'doctors/doctor': { verification: 'verified' } });
  const callers = [
    server.patient,
    await server.createUser({ id: 'doctor', role: 'doctor' }),
    { ...(await server.createUser()), role: 'operator' },
  ];

  const outcomes = await listOutcomes(
    Object.keys(operatorActions).flatMap(name => callers.map(caller => server.call(caller, name)))
  );

  expect(new Set(outcomes)).toEqual(new Set(['permission_denied']));
});

test.each([
  ['cancelOrder', {}],
  ['switchOrderToCash', {}],
  ['submitOrderUtr', { utr: UTR }],
  ['replaceOrderPrescription', { recordId: 'record' }],
])("refuses %s on another user's order", async (name, data) => {
  const user = await server.createPatient('other');
  const order = await placeOrder({ user, payMethod: 'online' });

  await expect(callAsPatient(name, order, data)).rejects.toMatchObject({ reason: 'not_found' });
});

describe('prescription review', () => {
  const placeRejectedOrder = async () => {
    const order = await server.placePrescriptionOrder();
    await callAsOperator('rejectOrderPrescription', order, { note: 'The date is unreadable' });
    return order;
  };

  const replacePrescription = async order => {
    const { id: recordId } = await server.createPrescription();
    return callAsPatient('replaceOrderPrescription', order, { recordId });
  };

  test('comes before confirmation', async () => {
    await expect(
      advanceTo(await server.placePrescriptionOrder(), 'confirmed')
    ).rejects.toMatchObject({ reason: 'prescription_not_approved' });
  });

  test('allows confirmation after approval', async () => {
    const order = await server.placePrescriptionOrder();
    await callAsOperator('approveOrderPrescription', order);
    await advanceTo(order, 'confirmed');

    expect((await getOrder(order)).prescription.status).toBe('approved');
  });

  test('keeps the reason for a rejection', async () => {
    expect((await getOrder(await placeRejectedOrder())).prescription).toMatchObject({
      status: 'rejected',
      rejectionNote: 'The date is unreadable',
    });
  });

  test('starts again with a replacement, and deletes the rejected copy', async () => {
    const order = await placeRejectedOrder();
    await replacePrescription(order);

    const { prescription } = await getOrder(order);
    expect(prescription.status).toBe('pending');
    expect((await server.listOrderFiles()).map(({ id }) => id)).toEqual(prescription.fileIds);
  });

  test('does not approve a replacement that the operator has not seen', async () => {
    const order = await placeRejectedOrder();
    await replacePrescription(order);

    await expect(
      callAsOperator('approveOrderPrescription', order, { revision: order.revision })
    ).rejects.toMatchObject({ reason: 'order_changed' });
  });

  test('keeps an approved prescription from being replaced', async () => {
    const order = await server.placePrescriptionOrder();
    await callAsOperator('approveOrderPrescription', order);

    await expect(replacePrescription(order)).rejects.toMatchObject({ reason: 'order_changed' });
  });
});

describe('packing', () => {
  const packWith = async batches =>
    callAsOperator('advanceOrder', await placeOrderIn('confirmed'), { batches });

  test("records each medicine's batch and expiry", async () => {
    const { items } = await getOrder(await placeOrderIn('packed'));

    expect(items[0].batch).toEqual({ number: 'HL2291', expiry: '2028-03' });
  });

  test('refuses a medicine without a batch', async () => {
    await expect(packWith([])).rejects.toMatchObject({ reason: 'batch_required' });
  });

  test('refuses an expired batch', async () => {
    await expect(packWith([{ ...BATCH, expiry: '2026-12' }])).rejects.toMatchObject({
      reason: 'batch_expired',
    });
  });

  test('needs no batch for equipment', async () => {
    await server.writeProduct('otc', { category: 'equipment' });

    await expect(packWith([])).resolves.toEqual({ revision: 2 });
  });
});

describe('cancellation', () => {
  test.each(['placed', 'confirmed'])(
    'by the patient of a %s order restores stock',
    async status => {
      await callAsPatient('cancelOrder', await placeOrderIn(status));

      expect(await getStock()).toBe(30);
    }
  );

  test('by the patient is refused after packing', async () => {
    await expect(callAsPatient('cancelOrder', await placeOrderIn('packed'))).rejects.toMatchObject({
      reason: 'order_not_cancellable',
    });
  });

  test('by an operator keeps the reason', async () => {
    const order = await placeOrderIn('packed');
    await callAsOperator('cancelOrderAsOperator', order, { note: 'Damaged strip' });

    expect((await getOrder(order)).cancellation).toEqual({
      cause: 'operator',
      note: 'Damaged strip',
    });
  });

  test('is refused after delivery', async () => {
    await expect(
      callAsOperator('cancelOrderAsOperator', await placeOrderIn('delivered'), { note: 'Late' })
    ).rejects.toMatchObject({ reason: 'order_changed' });
  });

  test('by the patient and an operator together restores stock once', async () => {
    const order = await placeOrder();

    await listOutcomes([
      callAsPatient('cancelOrder', order),
      callAsPatient('cancelOrder', order),
      callAsOperator('cancelOrderAsOperator', order, { note: 'Asked by phone' }),
    ]);

    expect(await getStock()).toBe(30);
  });

  test('after a failed delivery restores stock', async () => {
    const order = await placeOrderIn('out_for_delivery');
    await callAsOperator('recordFailedDelivery', order, { note: 'Nobody at home' });

    expect((await getOrder(order)).cancellation.cause).toBe('delivery_failed');
    expect(await getStock()).toBe(30);
  });
});
