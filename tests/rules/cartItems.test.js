import { where } from 'firebase/firestore';

import { OWNER_ACCESS, setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

const item = { userId: 'owner', productId: 'tablet', qty: 2 };

rules.describeAccess({
  collectionPath: 'cartItems',
  documentId: 'owner_tablet',
  document: item,
  newDocumentId: 'owner_syrup',
  newDocument: { ...item, productId: 'syrup' },
  listConstraints: [where('userId', '==', 'owner')],
  update: { qty: 10 },
  allowed: OWNER_ACCESS,
});

test.each([
  ['a price', { pricePaise: 1 }],
  ['a quantity of 0', { qty: 0 }],
  ['a quantity of 11', { qty: 11 }],
  ['a fractional quantity', { qty: 1.5 }],
  ['a product that differs from its id', { productId: 'syrup' }],
])('denies a cart item with %s', async (description, fields) => {
  expect(await rules.canSet('owner', 'cartItems/owner_tablet', { ...item, ...fields })).toBe(false);
});

test("denies a cart item under another user's id", async () => {
  expect(await rules.canSet('owner', 'cartItems/otherPatient_tablet', item)).toBe(false);
});

test.each(['owner', 'otherPatient'])('denies %s a change of the owner', async actor => {
  await rules.writeDocuments({ 'cartItems/owner_tablet': item });

  expect(
    await rules.canSet(actor, 'cartItems/owner_tablet', { ...item, userId: 'otherPatient' })
  ).toBe(false);
});

test('allows only the owner in its id to delete a missing item', async () => {
  expect(await rules.listDeleters('cartItems/owner_tablet')).toEqual(['owner']);
});
