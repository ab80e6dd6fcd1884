import fc from 'fast-check';

import { buildCompositionKey } from './buildCompositionKey.js';
import { formatComposition } from './composition.js';

const buildKey = (name, composition, packLabel = '') =>
  buildCompositionKey({ name, composition, packLabel, isCompositionComplete: true });

const buildTabletKey = composition => buildKey('Brand Tablet', composition, 'strip of 10 tablets');

test('holds the salts, strengths, route, form and release type', () => {
  expect(buildKey('Glucorin SR 1g Tablet', 'Metformin 1gm')).toBe(
    'metformin 1000mg|oral tablet|sr'
  );
});

test.each([
  ['a tablet and an injection', 'Pantoprazole 40 mg', 'Pan Tablet', 'Pan Injection'],
  ['plain and sustained release', 'Metformin 500 mg', 'Met Tablet', 'Met S.R. Tablet'],
  ['SR and XL', 'Bupropion 150 mg', 'Bup SR Tablet', 'Bup XL Tablet'],
  ['a tablet and a capsule', 'Amoxicillin 250 mg', 'Mox Tablet', 'Mox Capsule'],
  ['eye and ear drops', 'Ofloxacin 0.3% w/v', 'Oflo Eye Drops', 'Oflo Ear Drops'],
  ['oral and vaginal tablets', 'Clotrimazole 100 mg', 'Clo Tablet', 'Clo Vaginal Tablet'],
  ['oral and inhaled capsules', 'Budesonide 400 mcg', 'Bud Capsule', 'Bud Rotacap Capsule'],
  ['a cream and an ointment', 'Mupirocin 2%', 'Mup Cream', 'Mup Ointment'],
  ["an insulin's vial and pen", 'Insulin Glargine 100 IU/ml', 'Gla Injection Vial', 'Gla Pen'],
])('distinguishes %s', (description, composition, firstName, secondName) => {
  const keys = [buildKey(firstName, composition), buildKey(secondName, composition)];

  expect(keys).not.toContain(null);
  expect(keys[0]).not.toBe(keys[1]);
});

test('reads the release type from the pack label', () => {
  expect(buildKey('Met Tablet', 'Metformin (500mg)', 'strip of 10 tablet sr')).toMatch(/\|sr$/);
});

test('distinguishes metoprolol succinate and tartrate', () => {
  expect(buildTabletKey('Metoprolol Succinate 50 mg')).not.toBe(
    buildTabletKey('Metoprolol Tartrate 50 mg')
  );
});

test.each([
  ['Metformin 1 gm', 'Metformin 1000 mg'],
  ['Thyroxine 50mcg', 'Thyroxine 0.05 mg'],
  ['Vitamin D3 60,000 IU', 'Cholecalciferol (60000IU)'],
  ['Amoxycillin 500 mg', 'AMOXICILLIN I.P. 500MG'],
  ['Paracetamol/Acetaminophen (500mg)', 'Paracetamol 500 mg'],
  ['Metformin HCl 500 mg', 'Metformin ৫০০ mg'],
  ['Amoxycillin  (500mg) ,  Clavulanic Acid (125mg)', 'Clavulanic Acid 125mg + Amoxicillin 500mg'],
  ['Telmisartan 40mg/Amlodipine 5mg', 'Amlodipine 5 mg & Telmisartan 40 mg'],
])('gives tablets of "%s" and "%s" one key', (first, second) => {
  expect(buildTabletKey(first)).toEqual(expect.any(String));
  expect(buildTabletKey(first)).toBe(buildTabletKey(second));
});

test.each([
  ['Azithromycin 200 mg/5 ml', 'Azithromycin 40 mg/ml'],
  ['Azithromycin 4% w/v', 'Azithromycin 40 mg/ml'],
  ['Each 5 ml contains: Ambroxol 30 mg, Guaifenesin 50 mg', 'Ambroxol 6mg/ml + Guaifenesin 1%'],
])('gives syrups of "%s" and "%s" one key', (first, second) => {
  expect(buildKey('Brand Syrup', first)).toEqual(expect.any(String));
  expect(buildKey('Brand Syrup', first)).toBe(buildKey('Other Syrup', second));
});

test.each([
  ['an NA strength', 'Brand Tablet', 'Paracetamol (NA)'],
  ['a first salt with no strength', 'Brand Tablet', 'Paracetamol, Caffeine 30 mg'],
  ['a last salt with no strength', 'Brand Tablet', 'Paracetamol 500 mg + Caffeine'],
  ['strengths apart from their salts', 'Brand Tablet', 'Amlodipine/Atenolol 5mg/50mg'],
  ['a decimal comma', 'Brand Tablet', 'Amlodipine 2,5 mg'],
  ['a zero strength', 'Brand Tablet', 'Amlodipine 0 mg'],
  ['a syrup with no volume', 'Brand Syrup', 'Paracetamol 250 mg'],
  ['a liquid injection with no volume', 'Brand Injection', 'Ondansetron 2 mg', 'vial of 2 ml'],
  ['drops with no route', 'Brand Drops', 'Ofloxacin 0.3%'],
  ['no dosage form', 'Brand 500', 'Paracetamol 500 mg'],
  ['a kit', 'Brand Oral Kit', 'Omeprazole 20 mg'],
  ['more strengths in its name than salts', 'Brand 5mg/325mg Tablet', 'Paracetamol 325 mg'],
  ['an insulin with no device', 'Brand Injection', 'Insulin Glargine 100 IU/ml'],
  ['a premixed insulin given as a ratio', 'Brand Pen', 'Human Insulin 30% + Insulin Isophane 70%'],
])('has no key for %s', (description, name, composition, packLabel = '') => {
  expect(buildKey(name, composition, packLabel)).toBeNull();
});

test('has no key when the composition may be truncated', () => {
  const product = { name: 'Brand Tablet', composition: 'Paracetamol 500 mg', packLabel: '1*10' };

  expect(buildCompositionKey({ ...product, isCompositionComplete: false })).toBeNull();
});

describe('for any salts and strengths', () => {
  const ingredientsArbitrary = fc.uniqueArray(
    fc.record({
      salt: fc.constantFrom('Paracetamol', 'Caffeine', 'Clavulanic Acid', 'Vitamin B12', 'Zinc'),
      milligrams: fc.integer({ min: 1, max: 5000 }),
    }),
    { minLength: 1, selector: ({ salt }) => salt }
  );
  const formatPlainComposition = ingredients =>
    ingredients.map(({ salt, milligrams }) => `${salt} ${milligrams} mg`).join(' + ');

  test('ignores order, case, units and punctuation', () => {
    fc.assert(
      fc.property(ingredientsArbitrary, ingredients => {
        const rewritten = ingredients
          .map(({ salt, milligrams }) => `${salt.toUpperCase()}  (${milligrams / 1000}gm)`)
          .reverse()
          .join(' , ');

        expect(buildTabletKey(rewritten)).toBe(buildTabletKey(formatPlainComposition(ingredients)));
      })
    );
  });

  test('changes with any one strength', () => {
    fc.assert(
      fc.property(ingredientsArbitrary, ([first, ...rest]) => {
        const stronger = [{ ...first, milligrams: first.milligrams + 1 }, ...rest];

        expect(buildTabletKey(formatPlainComposition(stronger))).not.toBe(
          buildTabletKey(formatPlainComposition([first, ...rest]))
        );
      })
    );
  });
});

describe('for any text', () => {
  const fragments = ['Zinc', ' ', '(', ')', '5', '0', '.', ',', 'mg', '/', 'ml', '%', '+', 'NA'];
  const textArbitrary = fc.oneof(
    fc.fullUnicodeString(),
    fc.stringOf(fc.constantFrom(...fragments), { maxLength: 20 })
  );

  test('returns null or a key with finite strengths', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        expect(buildTabletKey(text) ?? '').not.toMatch(/NaN|Infinity|undefined|null/);
      })
    );
  });

  test('formatting a formatted composition changes nothing', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        expect(formatComposition(formatComposition(text))).toBe(formatComposition(text));
      })
    );
  });
});
