import {
  buildTestDoseLogs,
  buildTestReminder,
  parseLocalTime,
} from '../../../tests/support/buildTestReminder.js';
import { planTriggers } from './planTriggers.js';

const ANDROID_LIMITS = { maxTriggerCount: 50, canDelayRepeats: true };
const IOS_LIMITS = { maxTriggerCount: 64, canDelayRepeats: false };

/** Plans at 07:00 on Monday 11 January 2027. */
const buildPlan = ({ reminders = [], ...options }) =>
  planTriggers({
    reminders: reminders.map(buildTestReminder),
    doseLogs: {},
    appointments: [],
    now: parseLocalTime('2027-01-11 07:00'),
    limits: ANDROID_LIMITS,
    ...options,
  });

const listOfKind = (triggers, kind) => triggers.filter(({ subject }) => subject.kind === kind);

test('plans one daily trigger for an open-ended daily reminder', () => {
  expect(buildPlan({ reminders: [{}] })).toMatchObject([
    { repeat: 'daily', fireAt: parseLocalTime('2027-01-11 08:00') },
  ]);
});

test('plans one weekly trigger for each chosen weekday', () => {
  expect(buildPlan({ reminders: [{ days: [1, 4] }] })).toMatchObject([
    { repeat: 'weekly', fireAt: parseLocalTime('2027-01-11 08:00') },
    { repeat: 'weekly', fireAt: parseLocalTime('2027-01-14 08:00') },
  ]);
});

test("shares a trigger between one profile's doses at the same time", () => {
  expect(buildPlan({ reminders: [{ id: 'a' }, { id: 'b' }] })).toMatchObject([
    { subject: { reminderIds: ['a', 'b'] } },
  ]);
});

test('keeps the doses of two profiles in separate triggers', () => {
  expect(buildPlan({ reminders: [{ id: 'a' }, { id: 'b', profileId: 'baba' }] })).toHaveLength(2);
});

test('names no medicine in a repeating trigger that a course shares', () => {
  expect(buildPlan({ reminders: [{ id: 'a' }, { id: 'b', endDate: '2027-01-13' }] })).toMatchObject(
    [{ repeat: 'daily', subject: { reminderIds: [] } }]
  );
});

test.each([
  ['Android', ANDROID_LIMITS],
  ['iOS', IOS_LIMITS],
])('plans no trigger on %s for a dose that was taken early', (platform, limits) => {
  const doseLogs = buildTestDoseLogs({ '2027-01-11 08:00': 'taken' });

  const fireTimes = buildPlan({ reminders: [{}], doseLogs, limits }).map(({ fireAt }) => fireAt);

  expect(Math.min(...fireTimes)).toBe(parseLocalTime('2027-01-12 08:00'));
});

test('plans a snoozed dose again at the end of the snooze', () => {
  const snoozedUntil = parseLocalTime('2027-01-12 00:10');
  const doseLogs = buildTestDoseLogs({ '2027-01-11 23:30': { status: 'snoozed', snoozedUntil } });
  const now = parseLocalTime('2027-01-12 00:05');

  expect(buildPlan({ reminders: [{ times: ['23:30'] }], doseLogs, now })[1]).toMatchObject({
    fireAt: snoozedUntil,
    subject: { date: '2027-01-11', time: '23:30' },
  });
});

test('asks to open the app in place of the first dose that does not fit', () => {
  const triggers = buildPlan({ reminders: [{ endDate: '2027-12-31' }] });

  expect(triggers).toHaveLength(50);
  expect(triggers.at(-1)).toMatchObject({
    fireAt: parseLocalTime('2027-03-01 08:00'),
    subject: { kind: 'renewal' },
  });
});

test('does not ask to open the app when a course fits exactly', () => {
  expect(listOfKind(buildPlan({ reminders: [{ endDate: '2027-03-01' }] }), 'renewal')).toEqual([]);
});

test('asks to open the app when a course starts beyond the planning horizon', () => {
  const course = { startDate: '2030-01-01', endDate: '2030-01-05' };

  expect(buildPlan({ reminders: [course] })).toMatchObject([{ subject: { kind: 'renewal' } }]);
});

test('plans a refill notice five days before the tablets run out', () => {
  const countedAt = parseLocalTime('2027-01-11 07:00');
  const supply = { tabletCount: 10, tabletsPerDose: 1, countedAt };

  expect(listOfKind(buildPlan({ reminders: [{ supply }] }), 'refill')).toMatchObject([
    { fireAt: parseLocalTime('2027-01-16 10:00') },
  ]);
});

test('plans a notice an hour before a confirmed appointment', () => {
  const appointments = [
    { id: 'a', status: 'confirmed', start: parseLocalTime('2027-01-11 17:30') },
  ];

  expect(buildPlan({ appointments })).toMatchObject([
    { fireAt: parseLocalTime('2027-01-11 16:30'), subject: { appointmentId: 'a' } },
  ]);
});

test.each(['requested', 'cancelled', 'declined'])('plans nothing for a %s appointment', status => {
  const appointments = [{ id: 'a', status, start: parseLocalTime('2027-01-11 17:30') }];

  expect(buildPlan({ appointments })).toEqual([]);
});
