import { where } from 'firebase/firestore';

import { buildTestReminder } from '../support/buildTestReminder.js';
import { OWNER_ACCESS, setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

const reminder = buildTestReminder({ profileId: 'owner_self' });
delete reminder.id;

const pastSchedule = {
  times: ['07:00', '19:00'],
  days: [1, 4],
  startDate: '2026-01-01',
  endDate: '2026-12-31',
  activeSince: 0,
  activeUntil: 1,
};

const supply = { tabletCount: 12.5, tabletsPerDose: 0.5, countedAt: 1 };

rules.describeAccess({
  collectionPath: 'reminders',
  document: reminder,
  listConstraints: [where('userId', '==', 'owner')],
  update: { active: false },
  allowed: OWNER_ACCESS,
});

test('allows an update with a supply and three past schedules', async () => {
  await rules.writeDocuments({ 'reminders/stored': reminder });
  const fields = { supply, endDate: '2027-02-01', pastSchedules: Array(3).fill(pastSchedule) };

  expect(await rules.canSet('owner', 'reminders/stored', { ...reminder, ...fields })).toBe(true);
});

test.each([
  ['an extra field', { role: 'operator' }],
  ['an empty label', { label: '' }],
  ['no time', { times: [] }],
  ['a duplicate time', { times: ['08:00', '08:00'] }],
  ['a time in Bengali digits', { times: ['০৮:০০'] }],
  ['two times in one string', { times: ['08:00 09:00'] }],
  ['no day', { days: [] }],
  ['weekday 7', { days: [7] }],
  ['an end before the start', { endDate: '2025-12-31' }],
  ['a negative tablet count', { supply: { ...supply, tabletCount: -1 } }],
  ['four past schedules', { pastSchedules: Array(4).fill(pastSchedule) }],
  ['an extra field in a past schedule', { pastSchedules: [{ ...pastSchedule, note: 'a' }] }],
  ["another user's profile", { profileId: 'otherPatient_self' }],
])('denies a reminder with %s', async (description, fields) => {
  expect(await rules.canSet('owner', 'reminders/new', { ...reminder, ...fields })).toBe(false);
});

test.each(['owner', 'otherPatient'])('denies %s a change of the owner', async actor => {
  await rules.writeDocuments({ 'reminders/stored': reminder });
  const transferred = { ...reminder, userId: 'otherPatient', profileId: 'otherPatient_self' };

  expect(await rules.canSet(actor, 'reminders/stored', transferred)).toBe(false);
});
