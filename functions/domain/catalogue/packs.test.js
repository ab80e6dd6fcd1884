import fc from 'fast-check';

import { formatPackLabel, parsePack } from './packs.js';

test.each([
  ['1*10', 'tablet', 10, 'tablet'],
  ['10 x 15', 'tablet', 150, 'tablet'],
  ["15's", 'capsule', 15, 'capsule'],
  ['১০ TAB', 'tablet', 10, 'tablet'],
  ['strip of 10 tablet sr', 'tablet', 10, 'tablet'],
  ['bottle of 100 ml Syrup', 'syrup', 100, 'ml'],
  ['5x2ML', 'injection', 10, 'ml'],
  ['1.5 ltr', 'solution', 1500, 'ml'],
  ['tube of 20 gm Cream', 'cream', 20, 'g'],
  ['packet of 200 MDI Inhaler', 'inhaler', 200, 'dose'],
  ['vial of 1 Injection', 'injection', 1, 'unit'],
  ['vial of 500 mg Injection', 'injection', null, null],
  ['Box', null, null, null],
  ['0 ml', 'syrup', null, null],
])('reads "%s" of form %s as %s %s', (packLabel, form, packSize, packUnit) => {
  expect(parsePack({ packLabel, form })).toEqual({ packSize, packUnit });
});

test.each([
  ['1*10', 'Pack of 10'],
  ["15'S", 'Pack of 15'],
  ['10x10', 'Pack of 10 × 10'],
  ['strip  of 10 tablets', 'Strip of 10 tablets'],
])('shows "%s" as "%s"', (packLabel, expectedLabel) => {
  expect(formatPackLabel(packLabel)).toBe(expectedLabel);
});

const labelArbitrary = fc.oneof(
  fc.string(),
  fc.stringOf(fc.constantFrom('1', '0', '5', '.', 'x', '*', ' ', 'ml', 'gm', "'s"))
);

test('any label has a positive size or none', () => {
  fc.assert(
    fc.property(labelArbitrary, packLabel => {
      expect(parsePack({ packLabel, form: null }).packSize ?? 1).toBeGreaterThan(0);
    })
  );
});

test('formatting any label keeps its size', () => {
  fc.assert(
    fc.property(labelArbitrary, packLabel => {
      expect(parsePack({ packLabel: formatPackLabel(packLabel), form: null })).toEqual(
        parsePack({ packLabel, form: null })
      );
    })
  );
});
