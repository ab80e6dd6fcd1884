import { doc, updateDoc } from 'firebase/firestore';

import { isAllowed, setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

rules.describeAccess({
  collectionPath: 'users',
  documentId: 'owner',
  document: { role: 'patient', language: 'en' },
  update: { language: 'bn' },
  allowed: { get: ['owner'], update: ['owner'] },
});

test.each([
  { role: 'operator' },
  { phone: '+919830000000' },
  { consentedAt: 1 },
  { language: 'fr' },
])('denies the owner the update %p', async fields => {
  expect(await isAllowed(updateDoc(doc(rules.getClient('owner'), 'users/owner'), fields))).toBe(
    false
  );
});
