import {
  buildTestDoseLogs,
  buildTestReminder,
  parseLocalTime,
} from '../../../tests/support/buildTestReminder.js';
import { buildReminder, editReminder, setReminderActive } from './buildReminder.js';
import { listDoseHistory } from './history.js';
import { estimateSupply } from './supply.js';

const now = parseLocalTime('2027-01-11 08:30');

const buildForm = fields => ({ ...buildTestReminder(fields), tabletCount: null });

const editTimes = (oldTimes, times, doseLogs = {}) =>
  editReminder({
    reminder: buildTestReminder({ times: oldTimes }),
    form: buildForm({ times }),
    doseLogs,
    now,
  });

/** Returns 'HH:mm status' for each dose of yesterday and of today. */
const describeDays = (reminder, doseLogs = {}) => {
  const [yesterday, today] = listDoseHistory({
    reminders: [reminder],
    doseLogs,
    now,
    dayCount: 2,
  }).map(({ doses }) => doses.map(({ time, status }) => `${time} ${status}`));
  return { yesterday, today };
};

test('a new reminder has no dose before its creation', () => {
  const form = buildForm({ times: ['07:00', '20:00'] });

  expect(describeDays(buildReminder({ id: 'new', userId: 'owner', form, now }))).toEqual({
    yesterday: [],
    today: ['20:00 upcoming'],
  });
});

test('moving a dose that was taken today does not ask for it again', () => {
  const doseLogs = buildTestDoseLogs({ '2027-01-11 08:00': 'taken' });

  const edited = editTimes(['08:00', '20:00'], ['09:00', '20:00'], doseLogs);

  expect(describeDays(edited, doseLogs).today).toEqual(['08:00 taken', '20:00 upcoming']);
});

test('moving an unanswered dose lists it once, at its new time', () => {
  expect(describeDays(editTimes(['08:00'], ['11:00'])).today).toEqual(['11:00 upcoming']);
});

test('adding a time keeps the new dose when the existing one was taken', () => {
  const doseLogs = buildTestDoseLogs({ '2027-01-11 08:00': 'taken' });

  const edited = editTimes(['08:00'], ['08:00', '20:00'], doseLogs);

  expect(describeDays(edited, doseLogs).today).toEqual(['08:00 taken', '20:00 upcoming']);
});

test('an edit leaves earlier days on their earlier schedule', () => {
  expect(describeDays(editTimes(['08:00'], ['11:00'])).yesterday).toEqual(['08:00 unanswered']);
});

test('pausing keeps the history and removes the later doses', () => {
  const reminder = buildTestReminder({ times: ['08:00', '20:00'] });

  expect(describeDays(setReminderActive({ reminder, active: false, doseLogs: {}, now }))).toEqual({
    yesterday: ['08:00 unanswered', '20:00 unanswered'],
    today: ['08:00 due'],
  });
});

test('a pause uses no tablets', () => {
  const supply = { tabletCount: 10, tabletsPerDose: 1, countedAt: now };
  const resumedAt = parseLocalTime('2027-01-18 12:00');
  const reminder = buildTestReminder({ supply });

  const paused = setReminderActive({ reminder, active: false, doseLogs: {}, now });
  const resumed = setReminderActive({
    reminder: paused,
    active: true,
    doseLogs: {},
    now: resumedAt,
  });

  expect(estimateSupply(resumed, {}, resumedAt).tabletsLeft).toBe(10);
});
