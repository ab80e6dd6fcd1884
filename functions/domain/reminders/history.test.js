import {
  buildTestDoseLogs,
  buildTestReminder,
  parseLocalTime,
} from '../../../tests/support/buildTestReminder.js';
import { listCurrentDoses, listDoseHistory, summarizeAdherence } from './history.js';

const listCurrentAt = (localTime, fields = {}) =>
  listCurrentDoses({
    reminders: [buildTestReminder(fields)],
    doseLogs: {},
    now: parseLocalTime(localTime),
  });

test.each([
  ['06:59', 'upcoming'],
  ['07:00', 'soon'],
  ['08:00', 'due'],
  ['09:00', 'due'],
  ['09:01', 'unanswered'],
])('at %s an 08:00 dose is %s', (time, status) => {
  expect(listCurrentAt(`2027-01-11 ${time}`)).toMatchObject([{ status }]);
});

test("lists yesterday's 23:30 dose at 00:10", () => {
  expect(listCurrentAt('2027-01-12 00:10', { times: ['23:30'] })).toMatchObject([
    { date: '2027-01-11', status: 'due' },
    { date: '2027-01-12', status: 'upcoming' },
  ]);
});

test('covers 30 days, ending today', () => {
  const now = parseLocalTime('2027-01-30 12:00');

  const days = listDoseHistory({ reminders: [], doseLogs: {}, now });

  expect([days[0].date, days.at(-1).date]).toEqual(['2027-01-01', '2027-01-30']);
});

test('leaves doses that are not yet overdue out of the adherence', () => {
  const doses = listCurrentDoses({
    reminders: [buildTestReminder({ times: ['06:00', '07:00', '08:00', '12:00', '20:00'] })],
    doseLogs: buildTestDoseLogs({ '2027-01-11 06:00': 'taken', '2027-01-11 07:00': 'skipped' }),
    now: parseLocalTime('2027-01-11 12:30'),
  });

  expect(summarizeAdherence(doses)).toEqual({ takenCount: 1, expectedCount: 3 });
});
