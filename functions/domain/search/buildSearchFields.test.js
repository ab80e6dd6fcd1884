import { buildSearchFields } from './buildSearchFields.js';

const buildFields = overrides =>
  buildSearchFields({
    name: 'Dolo 650 Tablet',
    composition: 'Paracetamol 650 mg',
    category: 'medicine',
    pricePaise: 2688,
    discountPct: 20,
    ...overrides,
  });

test('stores the brand, the salt and their pairs with the strength', () => {
  expect(buildFields().searchKeys).toEqual(
    expect.arrayContaining(['dolo', '~paracetamol', 'dolo|650', 'paracetamol|650'])
  );
});

test('sorts strengths by their value', () => {
  expect(buildFields().searchOrder < buildFields({ name: 'Dolo 1000' }).searchOrder).toBe(true);
});

test('sorts a single salt before its combinations', () => {
  const combination = buildFields({ name: 'Dolo-A', composition: 'Paracetamol + Aceclofenac' });

  expect(buildFields({ name: 'Dolo Xtra' }).searchOrder < combination.searchOrder).toBe(true);
});

test.each([
  [9999, 'under100'],
  [10000, 'from100'],
  [100000, 'from1000'],
])('puts %i paise in the price band %s', (pricePaise, expectedBand) => {
  expect(buildFields({ pricePaise }).priceBand).toBe(expectedBand);
});

test.each([
  [0, 0],
  [9, 1],
  [20, 20],
  [90, 30],
])('puts %i percent in the discount band %i', (discountPct, expectedBand) => {
  expect(buildFields({ discountPct }).discountBand).toBe(expectedBand);
});
