import { formatPhoneNumber } from './formatPhoneNumber.js';

test.each([
  ['+919000000001', '+91 90000 00001'],
  ['+913320000001', '+91 33 2000 0001'],
  ['102', '102'],
])('formats %s as %s', (phoneNumber, expected) => {
  expect(formatPhoneNumber(phoneNumber)).toBe(expected);
});
