import { where } from 'firebase/firestore';

import { setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

describe.each([
  ['a request with an owner', 'owner', ['owner', 'operator']],
  ['an anonymised request', null, ['operator']],
])('%s', (description, userId, readers) => {
  rules.describeAccess({
    collectionPath: 'labRequests',
    document: { userId, test: 'ECG', status: 'requested' },
    listConstraints: [where('userId', '==', userId)],
    update: { status: 'done' },
    allowed: { get: readers, list: readers },
  });
});
