import fc from 'fast-check';

import { calculateBill, calculateLineTotal } from './pricing.js';

const itemsArbitrary = fc.array(
  fc.record({
    mrpPaise: fc.integer({ min: 1, max: 50000000 }),
    discountPct: fc.integer({ min: 0, max: 90 }),
    qty: fc.integer({ min: 1, max: 10 }),
  }),
  { maxLength: 30 }
);

test('rounds the unit price before multiplying by the quantity', () => {
  expect(calculateLineTotal({ mrpPaise: 1055, discountPct: 15, qty: 10 })).toBe(8970);
});

test('sums the lines and adds no delivery fee', () => {
  const items = [
    { mrpPaise: 10000, discountPct: 20, qty: 2 },
    { mrpPaise: 3360, discountPct: 20, qty: 1 },
  ];

  expect(calculateBill(items)).toEqual({
    subtotalPaise: 23360,
    discountPaise: 4672,
    deliveryPaise: 0,
    totalPaise: 18688,
  });
});

test('gives non-negative integer amounts that add up for any items', () => {
  fc.assert(
    fc.property(itemsArbitrary, items => {
      const bill = calculateBill(items);

      expect(Object.values(bill).every(paise => Number.isInteger(paise) && paise >= 0)).toBe(true);
      expect(bill.subtotalPaise - bill.discountPaise).toBe(bill.totalPaise);
    })
  );
});
