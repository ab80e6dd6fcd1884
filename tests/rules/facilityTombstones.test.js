import { EVERY_ACTOR, setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

rules.describeAccess({
  collectionPath: 'facilityTombstones',
  document: { revision: 1 },
  update: { revision: 2 },
  allowed: { list: EVERY_ACTOR },
});

rules.testListLimit('facilityTombstones', 250);
