import { deleteDoc, doc, where } from 'firebase/firestore';

import { isAllowed, OWNER_ACCESS, setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

const profile = {
  userId: 'owner',
  name: 'Baba',
  dob: '1938-03-15',
  relation: 'parent',
  sex: 'male',
  guardianConsentAt: null,
};

rules.describeAccess({
  collectionPath: 'profiles',
  document: profile,
  listConstraints: [where('userId', '==', 'owner')],
  update: { name: 'Dadu' },
  allowed: OWNER_ACCESS,
});

test.each([
  ['an extra field', { role: 'operator' }],
  ['an empty name', { name: '' }],
  ['a name of 81 characters', { name: 'a'.repeat(81) }],
  ['a malformed date of birth', { dob: '15/03/1938' }],
  ['a second self profile', { relation: 'self' }],
  ['a child without guardian consent', { relation: 'child' }],
])('denies a profile with %s', async (description, fields) => {
  expect(await rules.canSet('owner', 'profiles/new', { ...profile, ...fields })).toBe(false);
});

test.each(['owner', 'otherPatient'])('denies %s a change of the owner', async actor => {
  await rules.writeDocuments({ 'profiles/stored': profile });

  expect(await rules.canSet(actor, 'profiles/stored', { ...profile, userId: 'otherPatient' })).toBe(
    false
  );
});

test('denies deleting the self profile', async () => {
  expect(await isAllowed(deleteDoc(doc(rules.getClient('owner'), 'profiles/owner_self')))).toBe(
    false
  );
});

test('allows a replayed delete of a missing profile', async () => {
  expect(await isAllowed(deleteDoc(doc(rules.getClient('owner'), 'profiles/missing')))).toBe(true);
});
