import { where } from 'firebase/firestore';

import { EVERY_ACTOR, setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

describe.each([
  ['an active test', true, EVERY_ACTOR],
  ['an inactive test', false, ['operator']],
])('%s', (description, active, readers) => {
  rules.describeAccess({
    collectionPath: 'labTests',
    document: { name: 'ECG', pricePaise: 20000, active },
    listConstraints: [where('active', '==', active)],
    update: { pricePaise: 1 },
    allowed: { get: readers, list: readers },
  });
});

rules.testListLimit('labTests', 100, where('active', '==', true));
