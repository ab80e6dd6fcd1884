import { buildMessage } from '@kushal/domain/chat/threads.js';
import { serverTimestamp, Timestamp, where } from 'firebase/firestore';

import { setUpRules, SIGNED_IN_ACTORS } from '../support/setUpRules.js';

const rules = setUpRules();

const PARTICIPANTS = { patientUserId: 'owner', doctorId: 'doctor' };

const buildTestMessage = (fields = {}) => ({
  ...buildMessage({ ...PARTICIPANTS, senderId: 'owner', body: 'Namaskar', ...fields }),
  sentAt: serverTimestamp(),
  ...fields,
});

const canSend = fields => {
  const message = buildTestMessage(fields);
  return rules.canSet(message.senderId, 'messages/new', message);
};

const writeThread = blockedBy =>
  rules.writeDocuments({
    'chatThreads/owner_doctor': {
      ...PARTICIPANTS,
      blockedBy: { patient: false, doctor: false, ...blockedBy },
    },
  });

rules.describeAccess({
  collectionPath: 'messages',
  document: buildTestMessage(),
  listConstraints: [where('patientUserId', '==', 'owner'), where('doctorId', '==', 'doctor')],
  update: { readAt: 1 },
  allowed: { get: ['owner', 'doctor'], list: ['owner', 'doctor'], create: ['owner'] },
});

test('allows a body of 2,000 Bengali characters', async () => {
  expect(await canSend({ body: 'ক'.repeat(2000) })).toBe(true);
});

test.each([
  ['a body of 2,001 characters', { body: 'a'.repeat(2001) }],
  ['an empty body and no record', { body: '' }],
  ['an extra field', { isUrgent: true }],
  ['readAt set', { readAt: 1 }],
  ["the sender's own sentAt", { sentAt: Timestamp.fromMillis(0) }],
  ["another pair's thread id", { threadId: 'otherPatient_doctor' }],
  ['a suspended doctor as recipient', { doctorId: 'suspendedDoctor' }],
  ['a patient as recipient', { doctorId: 'otherPatient' }],
  ['a sender outside the thread', { senderId: 'otherDoctor' }],
  ['one user on both sides', { patientUserId: 'doctor', senderId: 'doctor' }],
])('denies a message with %s', async (description, fields) => {
  expect(await canSend(fields)).toBe(false);
});

test('denies replaying a delivered message', async () => {
  await canSend();

  expect(await canSend()).toBe(false);
});

test.each([
  ['owner', true],
  ['otherPatient', false],
])('attaching a record of %s is allowed: %s', async (userId, isExpectedToPass) => {
  await rules.writeDocuments({ 'records/report': { userId } });

  expect(await canSend({ body: '', recordId: 'report' })).toBe(isExpectedToPass);
});

test('allows a doctor to reply in a thread', async () => {
  await writeThread();

  expect(await canSend({ senderId: 'doctor' })).toBe(true);
});

test('denies a doctor a first message without an appointment', async () => {
  expect(await canSend({ senderId: 'doctor' })).toBe(false);
});

test.each([
  ['owner', true],
  ['otherPatient', false],
])(
  "a doctor's first message with an appointment of %s is allowed: %s",
  async (userId, isExpectedToPass) => {
    await rules.writeDocuments({ 'appointments/visit': { userId, doctorId: 'doctor' } });

    expect(await canSend({ senderId: 'doctor', appointmentId: 'visit' })).toBe(isExpectedToPass);
  }
);

test.each([
  ['owner', 'patient'],
  ['owner', 'doctor'],
  ['doctor', 'patient'],
])('denies a message from %s once the %s has blocked', async (senderId, side) => {
  await writeThread({ [side]: true });

  expect(await canSend({ senderId })).toBe(false);
});

test('shows a signed-in user that a message is missing', async () => {
  expect(await rules.listReaders('messages/missing')).toEqual(SIGNED_IN_ACTORS);
});

test('denies a suspended doctor the messages of their thread', async () => {
  await rules.writeDocuments({
    'messages/stored': buildTestMessage({ doctorId: 'suspendedDoctor' }),
  });

  expect(await rules.listReaders('messages/stored')).toEqual(['owner']);
});

test('denies a suspended doctor a reply', async () => {
  await rules.writeDocuments({
    'chatThreads/owner_suspendedDoctor': { blockedBy: { patient: false, doctor: false } },
  });

  expect(await canSend({ doctorId: 'suspendedDoctor', senderId: 'suspendedDoctor' })).toBe(false);
});
