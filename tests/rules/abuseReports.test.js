import { orderBy, where } from 'firebase/firestore';

import { setUpRules } from '../support/setUpRules.js';

setUpRules().describeAccess({
  collectionPath: 'abuseReports',
  document: {
    kind: 'chat',
    reporterId: 'owner',
    reportedUserId: 'doctor',
    status: 'open',
    createdAt: 1,
  },
  listConstraints: [where('status', '==', 'open'), orderBy('createdAt')],
  update: { status: 'resolved' },
  allowed: { get: ['operator'], list: ['operator'] },
});
