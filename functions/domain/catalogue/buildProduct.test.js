import { buildProduct } from './buildProduct.js';
import { isOrderable } from './isOrderable.js';

const buildTablet = fields => buildProduct({ name: 'Brand Tablet', mrpPaise: 1055, ...fields });

test('stores the discounted price, rounded half up', () => {
  expect(buildTablet({ discountPct: 15 }).pricePaise).toBe(897);
});

test.each([
  ['medicine', true],
  ['equipment', false],
])('a product of category %s has rxRequired %s by default', (category, rxRequired) => {
  expect(buildTablet({ category }).rxRequired).toBe(rxRequired);
});

test('a scheduled drug needs a prescription whatever its flag says', () => {
  expect(buildTablet({ drugSchedule: 'H', rxRequired: false }).rxRequired).toBe(true);
});

test.each([
  ['Morphine Sulphate10mg', 'narcotic'],
  ['Methylphenidate (10mg)', 'X'],
  ['Paracetamol 325 mg + TRAMADOL 37.5 mg', 'H1'],
  ['Apomorphine 2 mg', 'none'],
])('"%s" has at least schedule %s', (composition, drugSchedule) => {
  expect(buildTablet({ composition, drugSchedule: 'none' }).drugSchedule).toBe(drugSchedule);
});

test('finds a controlled salt in the name when there is no composition', () => {
  expect(buildTablet({ name: 'Fentanyl Patch' }).drugSchedule).toBe('narcotic');
});

test('keeps a declared schedule above the minimum', () => {
  expect(buildTablet({ composition: 'Tramadol 50 mg', drugSchedule: 'X' }).drugSchedule).toBe('X');
});

test.each([
  [{ drugSchedule: 'H1' }, true],
  [{ drugSchedule: 'X' }, false],
  [{ drugSchedule: 'narcotic' }, false],
  [{ active: false }, false],
])('isOrderable of a product with %j is %s', (fields, expected) => {
  expect(isOrderable(buildTablet(fields))).toBe(expected);
});

test('shows a composition with spaced units and without NA strengths', () => {
  expect(buildTablet({ composition: 'Ambroxol  (30mg/5ml) , Menthol (NA)' }).composition).toBe(
    'Ambroxol 30 mg/5 ml + Menthol'
  );
});

test('rebuilding a stored product changes nothing', () => {
  const product = buildTablet({ composition: 'Metformin (1gm)', packLabel: '10x15' });

  expect(buildProduct(product)).toEqual(product);
});
