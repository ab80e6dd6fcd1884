import { buildTestReminder, parseLocalTime } from '../../../tests/support/buildTestReminder.js';
import { listDoses } from './doses.js';

const listDueTimes = (fields, rangeStart, rangeEnd) =>
  listDoses({
    reminders: [buildTestReminder(fields)],
    rangeStart: new Date(parseLocalTime(rangeStart)),
    rangeEnd: new Date(parseLocalTime(rangeEnd)),
  }).map(({ dueAt }) => dueAt.getTime());

test('lists the doses of all reminders in time order', () => {
  const everyDay = { days: [0, 1, 2, 3, 4, 5, 6], active: true };

  expect(
    listDoses({
      reminders: [
        { id: 'evening', times: ['20:00'], ...everyDay },
        { id: 'morning', times: ['08:00'], ...everyDay },
      ],
      rangeStart: new Date(2027, 0, 11),
      rangeEnd: new Date(2027, 0, 12),
    })
  ).toEqual([
    { reminderId: 'morning', dueAt: new Date(2027, 0, 11, 8) },
    { reminderId: 'evening', dueAt: new Date(2027, 0, 11, 20) },
  ]);
});

test('includes rangeStart and excludes rangeEnd', () => {
  expect(listDueTimes({}, '2027-01-11 08:00', '2027-01-12 08:00')).toEqual([
    parseLocalTime('2027-01-11 08:00'),
  ]);
});

test('lists only the chosen weekdays, with Sunday as 0', () => {
  expect(listDueTimes({ days: [0] }, '2027-01-11 00:00', '2027-01-18 00:00')).toEqual([
    parseLocalTime('2027-01-17 08:00'),
  ]);
});

test('includes the start date and the end date', () => {
  const course = { startDate: '2027-01-12', endDate: '2027-01-13' };

  expect(listDueTimes(course, '2027-01-01 00:00', '2027-02-01 00:00')).toEqual(
    ['2027-01-12 08:00', '2027-01-13 08:00'].map(parseLocalTime)
  );
});

test('lists nothing for a paused reminder', () => {
  expect(listDueTimes({ active: false }, '2027-01-11 00:00', '2027-01-18 00:00')).toEqual([]);
});

test('keeps the time of day across a daylight saving change', () => {
  expect(listDueTimes({}, '2027-03-13 00:00', '2027-03-15 00:00')).toEqual(
    ['2027-03-13 08:00', '2027-03-14 08:00'].map(parseLocalTime)
  );
});
