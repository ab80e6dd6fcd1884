import { getPricePerUnit, getSavingPercent } from './unitPrices.js';

const product = { pricePaise: 8000, packSize: 10, packUnit: 'tablet' };

test('divides the price by the pack size', () => {
  expect(getPricePerUnit(product)).toBe(800);
});

test('has no unit price without a pack size', () => {
  expect(getPricePerUnit({ ...product, packSize: null })).toBeNull();
});

test('rounds a saving down', () => {
  expect(getSavingPercent(product, { ...product, pricePaise: 3400 })).toBe(57);
});

test('finds a saving in a larger, more expensive pack', () => {
  expect(getSavingPercent(product, { ...product, pricePaise: 12000, packSize: 30 })).toBe(50);
});

test.each([
  ['a cheaper pack that costs more a tablet', { pricePaise: 5000, packSize: 5 }],
  ['another unit', { pricePaise: 100, packUnit: 'ml' }],
  ['an unknown pack size', { pricePaise: 100, packSize: null }],
])('returns no saving for %s', (description, fields) => {
  expect(getSavingPercent(product, { ...product, ...fields })).toBeNull();
});
