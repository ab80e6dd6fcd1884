import { EVERY_ACTOR, setUpRules } from '../support/setUpRules.js';

setUpRules().describeAccess({
  collectionPath: 'labTestIndex',
  documentId: 'names',
  document: { tests: [] },
  update: { tests: [{ testKey: 'ecg' }] },
  allowed: { get: EVERY_ACTOR },
});
