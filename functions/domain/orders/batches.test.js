import { formatExpiry, isBatchExpired, parseExpiry } from './batches.js';

test.each(['03/28', '3/28', '03/2028', '3-2028', '03.28', '0328', '032028', ' 03 / 28 ', '০৩/২৮'])(
  'parses the expiry "%s"',
  text => {
    expect(parseExpiry(text)).toBe('2028-03');
  }
);

test.each(['', '13/28', '00/28', '2028', '03/1928', '03/2', 'March'])(
  'refuses the expiry "%s"',
  text => {
    expect(parseExpiry(text)).toBeNull();
  }
);

test('formats an expiry with the month first', () => {
  expect(formatExpiry('2028-03')).toBe('03/2028');
});

test.each([
  ['2027-01-31T23:59:00+05:30', false],
  ['2027-02-01T00:00:00+05:30', true],
])('at %s, a January pack is expired: %s', (time, expected) => {
  expect(isBatchExpired('2027-01', Date.parse(time))).toBe(expected);
});
