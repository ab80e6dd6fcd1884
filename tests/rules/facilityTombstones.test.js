import { EVERY_ACTOR, setUpRules } from '../support/setUpRules.js';

setUpRules().describeAccess({
  collectionPath: 'facilityTombstones',
  document: { revision: 1 },
  update: { revision: 2 },
  allowed: { list: EVERY_ACTOR },
});
