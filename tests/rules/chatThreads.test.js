import { where } from 'firebase/firestore';

import { setUpRules } from '../support/setUpRules.js';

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
  await rules.writeDocuments({
    'chatThreads/owner_suspendedDoctor': { ...thread, doctorId: 'suspendedDoctor' },
  });

  expect(await rules.listReaders('chatThreads/owner_suspendedDoctor')).toEqual(['owner']);
});

test('shows only its participants that a thread is missing', async () => {
  expect(await rules.listReaders('chatThreads/owner_doctor')).toEqual(['owner', 'doctor']);
});
