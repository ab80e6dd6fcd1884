import { collection, getDocsFromServer, query, where } from 'firebase/firestore';

import { isAllowed, setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

rules.describeAccess({
  collectionPath: 'orders',
  document: { userId: 'owner', status: 'placed', paymentStatus: 'pending' },
  listConstraints: [where('userId', '==', 'owner')],
  update: { paymentStatus: 'paid' },
  allowed: { get: ['owner', 'operator'], list: ['owner', 'operator'] },
});

['paymentReferences', 'orderNumbers'].forEach(collectionPath => {
  rules.describeAccess({
    collectionPath,
    document: { orderId: 'order' },
    update: { orderId: 'other' },
    allowed: {},
  });
});

test.each([
  ['operator', true],
  ['owner', false],
])("listing every user's orders by status as %s is allowed: %s", async (actor, expected) => {
  const orders = collection(rules.getClient(actor), 'orders');

  expect(await isAllowed(getDocsFromServer(query(orders, where('status', '==', 'placed'))))).toBe(
    expected
  );
});
