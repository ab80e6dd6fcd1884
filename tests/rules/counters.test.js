import { setUpRules } from '../support/setUpRules.js';

setUpRules().describeAccess({
  collectionPath: 'counters',
  documentId: 'facilities',
  document: { revision: 1 },
  update: { revision: 2 },
  allowed: {},
});
