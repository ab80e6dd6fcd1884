import { where } from 'firebase/firestore';

import { OWNER_ACCESS, setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

const LOG_PATH = 'doseLogs/own_2027-01-11_0800';

const fixtures = {
  'reminders/own': { userId: 'owner' },
  'reminders/other': { userId: 'otherPatient' },
};

const log = {
  userId: 'owner',
  reminderId: 'own',
  date: '2027-01-11',
  time: '08:00',
  status: 'taken',
  answeredAt: 1,
  snoozedUntil: null,
};

beforeEach(() => rules.writeDocuments(fixtures));

rules.describeAccess({
  collectionPath: 'doseLogs',
  documentId: 'own_2027-01-11_0800',
  document: log,
  fixtures,
  listConstraints: [where('userId', '==', 'owner'), where('date', '>=', '2027-01-01')],
  newDocumentId: 'own_2027-01-11_2000',
  newDocument: { ...log, time: '20:00' },
  update: { status: 'snoozed', snoozedUntil: 2 },
  allowed: OWNER_ACCESS,
});

test.each([
  ['an extra field', { note: 'a' }],
  ['an unknown status', { status: 'missed' }],
  ['a snooze with no end', { status: 'snoozed' }],
  ['a time that differs from its id', { time: '09:00' }],
])('denies a dose log with %s', async (description, fields) => {
  expect(await rules.canSet('owner', LOG_PATH, { ...log, ...fields })).toBe(false);
});

test("denies a dose log for another user's reminder", async () => {
  const foreignLog = { ...log, reminderId: 'other' };

  expect(await rules.canSet('owner', 'doseLogs/other_2027-01-11_0800', foreignLog)).toBe(false);
});

test.each(['owner', 'otherPatient'])('denies %s a change of the owner', async actor => {
  await rules.writeDocuments({ [LOG_PATH]: log });

  expect(await rules.canSet(actor, LOG_PATH, { ...log, userId: 'otherPatient' })).toBe(false);
});
