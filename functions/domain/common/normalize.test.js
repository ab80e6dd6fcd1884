import {
  normalizeContactNumber,
  normalizeEmail,
  normalizePhoneNumber,
  normalizePinCode,
} from './normalize.js';

test.each(['700019', '৭০০০১৯', '७०००१९', ' 700 019 '])('reads pin code %s as 700019', text => {
  expect(normalizePinCode(text)).toBe('700019');
});

test.each(['', '70001', '7000199', '000019', '70001a', null])('rejects pin code %p', text => {
  expect(normalizePinCode(text)).toBeNull();
});

test.each(['98300 00000', '+91-9830000000', '09830000000', '919830000000', '৯৮৩০০০০০০০'])(
  'reads phone number %s as +919830000000',
  text => {
    expect(normalizePhoneNumber(text)).toBe('+919830000000');
  }
);

test('keeps a leading 91 that is part of a 10-digit mobile number', () => {
  expect(normalizePhoneNumber('9163000000')).toBe('+919163000000');
});

test.each(['983000000', '+447700900000', '033 2400 0000', ''])('rejects mobile number %p', text => {
  expect(normalizePhoneNumber(text)).toBeNull();
});

test.each([
  ['(033) 2400-0000', '+913324000000'],
  ['102', '102'],
  ['1800 000 0000', '18000000000'],
  ['2400 0000', null],
])('reads contact number %s as %p', (text, expected) => {
  expect(normalizeContactNumber(text)).toBe(expected);
});

test('ignores the case and padding of an e-mail address', () => {
  expect(normalizeEmail(' Rina.Das@Example.COM ')).toBe('rina.das@example.com');
});

test.each(['rina', 'rina@example', 'a@example.com,b@example.com'])('rejects e-mail %p', text => {
  expect(normalizeEmail(text)).toBeNull();
});
