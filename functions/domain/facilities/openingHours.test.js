import fc from 'fast-check';

import { getOpeningStatus, getWeekTime, isClosedOnWeekday, isOpenAt } from './openingHours.js';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

const buildHours = (weekdays, opensAt, closesAt) => ({
  open24h: false,
  hours: [{ weekdays, opensAt, closesAt }],
});

test('reads the weekday and time in Asia/Kolkata', () => {
  expect(getWeekTime(Date.parse('2027-01-10T20:30:00Z'))).toEqual({
    weekday: MONDAY,
    time: '02:00',
  });
});

test.each([
  ['08:59', false],
  ['09:00', true],
  ['16:59', true],
  ['17:00', false],
])('reports 09:00-17:00 at %s as open: %s', (time, expected) => {
  expect(isOpenAt(buildHours([MONDAY], '09:00', '17:00'), { weekday: MONDAY, time })).toBe(
    expected
  );
});

test.each([
  [SATURDAY, '03:00', false],
  [SATURDAY, '23:00', true],
  [SUNDAY, '05:59', true],
  [SUNDAY, '06:00', false],
  [SUNDAY, '23:00', false],
])('reports Saturday 20:00-06:00 on weekday %i at %s as open: %s', (weekday, time, expected) => {
  expect(isOpenAt(buildHours([SATURDAY], '20:00', '06:00'), { weekday, time })).toBe(expected);
});

test('does not report unknown hours as open', () => {
  expect(isOpenAt({ open24h: false, hours: [] }, { weekday: MONDAY, time: '12:00' })).toBe(false);
});

test('does not report unknown hours as closed on a weekday', () => {
  expect(isClosedOnWeekday({ open24h: false, hours: [] }, SUNDAY)).toBe(false);
});

test('finds the next opening a week later', () => {
  const facility = buildHours([MONDAY], '09:00', '17:00');

  expect(getOpeningStatus(facility, { weekday: MONDAY, time: '18:00' })).toEqual({
    state: 'closed',
    nextOpening: { dayOffset: 7, weekday: MONDAY, time: '09:00' },
  });
});

test('is open at the next opening that it reports', () => {
  const weekday = fc.integer({ min: 0, max: 6 });
  const time = fc.integer({ min: 0, max: 23 }).map(hour => `${String(hour).padStart(2, '0')}:30`);
  const weekdays = fc.uniqueArray(weekday, { minLength: 1 });
  const period = fc.record({ weekdays, opensAt: time, closesAt: time });
  const periods = fc.array(period, { minLength: 1, maxLength: 3 });

  fc.assert(
    fc.property(periods, fc.record({ weekday, time }), (hours, weekTime) => {
      const facility = { open24h: false, hours };
      const { nextOpening } = getOpeningStatus(facility, weekTime);

      expect(isOpenAt(facility, nextOpening ?? weekTime)).toBe(true);
    })
  );
});
