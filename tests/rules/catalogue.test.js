import { collection, getDocsFromServer, limit, query, where } from 'firebase/firestore';

import { EVERY_ACTOR, isAllowed, setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

describe.each(['products', 'suppliers'])('%s', collectionPath => {
  describe('when active', () => {
    rules.describeAccess({
      collectionPath,
      document: { name: 'Hooghly', active: true },
      listConstraints: [where('active', '==', true)],
      update: { name: 'Maidan' },
      allowed: { get: EVERY_ACTOR, list: EVERY_ACTOR },
    });
  });

  describe('when inactive', () => {
    rules.describeAccess({
      collectionPath,
      document: { name: 'Hooghly', active: false },
      update: { active: true },
      allowed: { get: ['operator'], list: ['operator'] },
    });
  });

  test.each([
    ['no limit', []],
    ['a limit of 51', [limit(51)]],
  ])('denies a guest a list with %s', async (description, constraints) => {
    const documents = collection(rules.getClient('guest'), collectionPath);
    const request = getDocsFromServer(
      query(documents, where('active', '==', true), ...constraints)
    );

    expect(await isAllowed(request)).toBe(false);
  });
});

['priceListImports', 'priceListChunks', 'stockAdjustments'].forEach(collectionPath => {
  rules.describeAccess({
    collectionPath,
    document: { expireAt: new Date(0) },
    update: { expireAt: new Date(1) },
    allowed: {},
  });
});
