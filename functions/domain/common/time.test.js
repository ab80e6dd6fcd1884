import { addDays, calculateAge, getKolkataDate, getKolkataInstant, getWeekday } from './time.js';

test('20:30 UTC is on the next date in Kolkata', () => {
  expect(getKolkataDate(Date.parse('2027-01-10T20:30:00Z'))).toBe('2027-01-11');
});

test('02:00 in Kolkata is 20:30 UTC on the previous date', () => {
  expect(getKolkataInstant('2027-01-11', '02:00')).toBe(Date.parse('2027-01-10T20:30:00Z'));
});

test('adds days across a month boundary', () => {
  expect(addDays('2027-01-30', 3)).toBe('2027-02-02');
});

test('numbers Sunday as weekday 0', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});

test.each([
  ['2027-01-09', 67],
  ['2027-01-10', 68],
])('on %s, a person born on 1959-01-10 is %i', (date, expectedAge) => {
  expect(calculateAge('1959-01-10', getKolkataInstant(date))).toBe(expectedAge);
});
