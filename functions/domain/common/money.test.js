import fc from 'fast-check';

import { calculateUnitPrice, formatPaise, parseRupees } from './money.js';

const paiseArbitrary = fc.integer({ min: 1, max: 1e9 });

test.each([
  [16000, '₹160'],
  [12345650, '₹1,23,456.50'],
  [0, '₹0'],
])('formats %i paise as %s', (paise, expected) => {
  expect(formatPaise(paise)).toBe(expected);
});

test.each([
  ['₹1,055.00', 105500],
  ['Rs. 45/-', 4500],
  ['৩৩.৬০', 3360],
  ['33,60', null],
  ['-5', null],
  ['', null],
])('parses %p as %p paise', (text, expected) => {
  expect(parseRupees(text)).toBe(expected);
});

test('parses every formatted amount back to its paise', () => {
  fc.assert(
    fc.property(paiseArbitrary, paise => {
      expect(parseRupees(formatPaise(paise))).toBe(paise);
    })
  );
});

test('rounds half a paisa up', () => {
  expect(calculateUnitPrice({ mrpPaise: 1055, discountPct: 10 })).toBe(950);
});

test('a unit price is within half a paisa of the exact price', () => {
  fc.assert(
    fc.property(paiseArbitrary, fc.integer({ min: 0, max: 90 }), (mrpPaise, discountPct) => {
      const hundredths = calculateUnitPrice({ mrpPaise, discountPct }) * 100;

      expect(Math.abs(hundredths - mrpPaise * (100 - discountPct))).toBeLessThanOrEqual(50);
    })
  );
});
