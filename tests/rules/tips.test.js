import { collection, doc, getDoc, getDocs, limit, query, where } from 'firebase/firestore';

import { EVERY_ACTOR, isAllowed, setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

const isPublished = where('isPublished', '==', true);

rules.describeAccess({
  collectionPath: 'tips',
  document: { title: 'Colds', isPublished: true },
  listConstraints: [isPublished],
  update: { title: 'Flu' },
  allowed: { get: EVERY_ACTOR, list: EVERY_ACTOR },
});

test.each([
  ['owner', false],
  ['operator', true],
])('reading a draft as %s is allowed: %s', async (actor, expected) => {
  await rules.writeDocuments({ 'tips/draft': { isPublished: false } });

  expect(await isAllowed(getDoc(doc(rules.getClient(actor), 'tips/draft')))).toBe(expected);
});

test.each([
  ['that includes drafts', [limit(20)]],
  ['without a limit', [isPublished]],
])('denies a guest a query %s', async (description, constraints) => {
  const tips = collection(rules.getClient('guest'), 'tips');

  expect(await isAllowed(getDocs(query(tips, ...constraints)))).toBe(false);
});
