import { EVERY_ACTOR, setUpRules } from '../support/setUpRules.js';

setUpRules().describeAccess({
  collectionPath: 'searchShards',
  document: { terms: 'dolo:12 ~paracetamol:900' },
  update: { terms: 'dolo' },
  allowed: { get: EVERY_ACTOR },
});
