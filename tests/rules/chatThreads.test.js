import { doc, getDocFromServer, where } from 'firebase/firestore';

import { isAllowed, setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

const thread = {
  patientUserId: 'owner',
  doctorId: 'doctor',
  blockedBy: { patient: false, doctor: true },
};

describe.each([
  ['patientUserId', 'owner'],
  ['doctorId', 'doctor'],
])('listed by %s', (field, actor) => {
  rules.describeAccess({
    collectionPath: 'chatThreads',
    document: thread,
    listConstraints: [where(field, '==', actor)],
    update: { 'blockedBy.doctor': false },
    allowed: { get: ['owner', 'doctor'], list: [actor] },
  });
});

test('denies a suspended doctor their own thread', async () => {
  await rules.writeDocuments({ 'chatThreads/stored': { ...thread, doctorId: 'suspendedDoctor' } });

  const request = getDocFromServer(doc(rules.getClient('suspendedDoctor'), 'chatThreads/stored'));

  expect(await isAllowed(request)).toBe(false);
});
