import { createFormatters } from './createFormatters.js';
import { getTranslator } from './i18n.js';

const getFormatters = language => createFormatters(getTranslator(language, 'common'));

test.each([
  ['en', '17:30', '5:30 pm'],
  ['en', '00:05', '12:05 am'],
  ['bn', '08:00', 'সকাল 8:00'],
  ['hi', '21:15', 'रात 9:15'],
])('in %s, formats %s as %s', (language, time, expected) => {
  expect(getFormatters(language).formatClockTime(time)).toBe(expected);
});

test('formats an instant in Kolkata, whatever the zone of the device', () => {
  expect(getFormatters('en').formatTime(Date.parse('2027-01-10T20:30:00Z'))).toBe('2:00 am');
});

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-11', 'Tomorrow'],
  ['2027-01-13', 'Wed, 13 Jan'],
  ['2026-12-25', '25 Dec 2026'],
])('on 2027-01-10, formats %s as %s', (date, expected) => {
  expect(getFormatters('en').formatDay(date, '2027-01-10')).toBe(expected);
});

test.each([
  ['2020-03-01T23:40+05:30', 'In 20 min, at 12:00 am'],
  ['2020-03-01T21:59+05:30', '2 Mar 2020, 12:00 am'],
  ['2020-03-02T00:00+05:30', '2 Mar 2020, 12:00 am'],
])('at %s, formats a start at midnight as "%s"', (nowText, expectedText) => {
  const { formatStartTime } = getFormatters('en');

  expect(formatStartTime(Date.parse('2020-03-02T00:00+05:30'), Date.parse(nowText))).toBe(
    expectedText
  );
});
