import { where } from 'firebase/firestore';

import { buildTestAddress } from '../support/buildTestAddress.js';
import { OWNER_ACCESS, setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

const address = buildTestAddress({ userId: 'owner', lat: 22.5, lng: 88.4 });

rules.describeAccess({
  collectionPath: 'addresses',
  document: address,
  listConstraints: [where('userId', '==', 'owner')],
  update: { label: 'Office' },
  allowed: OWNER_ACCESS,
});

test.each([
  ['an extra field', { isServed: true }],
  ['Bengali digits', { pinCode: '৭০০০১৯' }],
  ['a phone number that is not E.164', { phone: '9830000000' }],
  ['a line of 201 characters', { line: 'a'.repeat(201) }],
  ['another owner', { userId: 'otherPatient' }],
])('denies an address with %s', async (description, fields) => {
  expect(await rules.canSet('owner', 'addresses/new', { ...address, ...fields })).toBe(false);
});

test("denies changing the owner of another user's address", async () => {
  await rules.writeDocuments({ 'addresses/stored': address });

  expect(
    await rules.canSet('otherPatient', 'addresses/stored', { ...address, userId: 'otherPatient' })
  ).toBe(false);
});
