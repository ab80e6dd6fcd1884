import { collection, getDocsFromServer, limit, query, where } from 'firebase/firestore';

import { FACILITY_SYNC_PAGE_SIZE } from '../../functions/domain/facilities/limits.js';
import { EVERY_ACTOR, isAllowed, setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

describe.each([
  ['a verified facility', true, EVERY_ACTOR],
  ['an unverified facility', false, ['operator']],
])('%s', (description, verified, readers) => {
  rules.describeAccess({
    collectionPath: 'facilities',
    document: { name: 'Lakeside General Hospital', verified },
    listConstraints: [where('verified', '==', verified)],
    update: { verified: !verified },
    allowed: { get: readers, list: readers },
  });
});

test.each([
  [FACILITY_SYNC_PAGE_SIZE, true],
  [FACILITY_SYNC_PAGE_SIZE + 1, false],
])('allows a guest to list %i facilities: %s', async (pageSize, expected) => {
  const facilities = collection(rules.getClient('guest'), 'facilities');
  const page = query(facilities, where('verified', '==', true), limit(pageSize));

  expect(await isAllowed(getDocsFromServer(page))).toBe(expected);
});
