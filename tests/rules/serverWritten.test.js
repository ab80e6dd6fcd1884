import { collection, doc, getDoc, getDocs, limit, query, where } from 'firebase/firestore';

import { EVERY_ACTOR, isAllowed, setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

rules.describeAccess({
  collectionPath: 'serviceAreas',
  document: { pinCode: '700019', active: true },
  listConstraints: [where('active', '==', true)],
  update: { active: false },
  allowed: { get: EVERY_ACTOR, list: EVERY_ACTOR },
});

test('denies a guest an inactive service area', async () => {
  await rules.writeDocuments({ 'serviceAreas/700019': { active: false } });

  expect(await isAllowed(getDoc(doc(rules.getClient('guest'), 'serviceAreas/700019')))).toBe(false);
});

test('denies a guest a query that includes inactive service areas', async () => {
  const serviceAreas = collection(rules.getClient('guest'), 'serviceAreas');

  expect(await isAllowed(getDocs(query(serviceAreas, limit(20))))).toBe(false);
});

rules.describeAccess({
  collectionPath: 'notifications',
  document: { userId: 'owner', readAt: null },
  listConstraints: [where('userId', '==', 'owner')],
  update: { readAt: 1 },
  allowed: { get: ['owner'], list: ['owner'] },
});

rules.describeAccess({
  collectionPath: 'auditEvents',
  document: { actorId: 'operator' },
  update: { actorId: 'owner' },
  allowed: { get: ['operator'], list: ['operator'] },
});

['signInCodes', 'signInIdentifiers', 'rateLimits'].forEach(collectionPath => {
  rules.describeAccess({
    collectionPath,
    document: { userId: 'owner' },
    listConstraints: [where('userId', '==', 'owner')],
    update: { count: 0 },
    allowed: {},
  });
});

rules.testListLimit('serviceAreas', 500, where('active', '==', true));
