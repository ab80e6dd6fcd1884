import fc from 'fast-check';

import { buildSearchFields } from './buildSearchFields.js';
import { createSearchEngine, removeDuplicateProducts } from './createSearchEngine.js';
import { createCountingDataSource } from '../../../scripts/search/createCountingDataSource.js';
import { createMemoryDataSource } from '../../../scripts/search/createMemoryDataSource.js';

const createProduct = (name, composition, overrides) => {
  const fields = { name, composition, category: 'medicine', rxRequired: false, active: true };
  const product = { id: name, ...fields, pricePaise: 5000, discountPct: 0, ...overrides };
  return { ...product, ...buildSearchFields(product) };
};

const CATALOGUE = [
  createProduct('Dolo 500 Tablet', 'Paracetamol 500 mg'),
  createProduct('Dolo 650 Tablet', 'Paracetamol 650 mg'),
  createProduct('Dolonex DT Tablet', 'Piroxicam 20 mg'),
  createProduct('Polo 10 Tablet', 'Cetirizine 10 mg'),
  createProduct('Calpol Syrup', 'Paracetamol 120 mg/5 ml'),
  createProduct('Augmentin 625 Duo Tablet', 'Amoxycillin 500 mg + Clavulanic Acid 125 mg'),
  createProduct('Oraflam Tablet', 'Diclofenac 50 mg'),
  createProduct('Genticyn Injection', 'Gentamicin 80 mg'),
  createProduct('Folvite Tablet', 'Folic Acid 5 mg'),
  createProduct('Hooghly BP Monitor', '', { category: 'equipment' }),
  createProduct('Retirol Tablet', 'Ranitidine 150 mg', { active: false }),
];

const createEngine = products =>
  createSearchEngine({ dataSource: createMemoryDataSource(products) });

const searchNames = async (text, products = CATALOGUE) =>
  (await createEngine(products).fetchPage({ text })).products.map(product => product.name);

const fetchAllPages = async (engine, request) => {
  const products = [];
  let cursor = null;
  do {
    const page = await engine.fetchPage({ ...request, cursor });
    products.push(...page.products);
    cursor = page.nextCursor;
  } while (cursor);
  return removeDuplicateProducts(products);
};

const createVariants = (brand, count, getOverrides = () => ({})) =>
  Array.from({ length: count }, (_, index) =>
    createProduct(`${brand} ${index + 1} Tablet`, 'Telmisartan 40 mg', getOverrides(index))
  );

test.each([
  ['a prefix', 'augm', 'Augmentin 625 Duo Tablet'],
  ['a prefix with one consonant', 'ca', 'Calpol Syrup'],
  ['a salt', 'piroxicam', 'Dolonex DT Tablet'],
  ['a deleted letter', 'augmentn', 'Augmentin 625 Duo Tablet'],
  ['transposed letters', 'calopl', 'Calpol Syrup'],
  ['a wrong first letter', 'valpol', 'Calpol Syrup'],
  ['a missing first letter', 'ugmentin', 'Augmentin 625 Duo Tablet'],
  ['a sound written another way', 'oraphlam', 'Oraflam Tablet'],
  ['several wrong vowels', 'ogmantin', 'Augmentin 625 Duo Tablet'],
  ['a brand and a strength', 'dolo 650', 'Dolo 650 Tablet'],
  ['a strength joined to the brand', 'DOLO650mg', 'Dolo 650 Tablet'],
  ['an unfinished strength', 'dolo 65', 'Dolo 650 Tablet'],
  ['a salt and a strength', 'paracetamol 650', 'Dolo 650 Tablet'],
  ['a salt and an abbreviated form', 'syp paracetamol', 'Calpol Syrup'],
  ['a typo in both words', 'paracitamol tablt', 'Dolo 500 Tablet'],
  ['two words without a space', 'folicacid', 'Folvite Tablet'],
  ['a later word of equipment', 'bp monitor', 'Hooghly BP Monitor'],
  ['Bengali letters and digits', 'ডোলো ৬৫০', 'Dolo 650 Tablet'],
  ['an unfinished Bengali word', 'অগমে', 'Augmentin 625 Duo Tablet'],
  ['a soft g in Bengali', 'জেন্টামাইসিন', 'Genticyn Injection'],
  ['Devanagari', 'डाइक्लोफेनाक', 'Oraflam Tablet'],
])('ranks the intended product first for %s', async (description, text, expectedName) => {
  expect((await searchNames(text))[0]).toBe(expectedName);
});

test('follows an exact name with its completions and no correction', async () => {
  expect(await searchNames('dolo')).toEqual([
    'Dolo 500 Tablet',
    'Dolo 650 Tablet',
    'Dolonex DT Tablet',
  ]);
});

test('fills the page with the exact name first', async () => {
  const names = await searchNames('telma', [
    ...createVariants('Telma', 20),
    ...createVariants('Telmax', 5),
  ]);

  expect(names.filter(name => name.startsWith('Telmax'))).toEqual([]);
});

test('reads a name without its space as two words', async () => {
  const products = [...createVariants('Telma', 20), createProduct('Telma H Tablet', 'Telmisartan')];

  expect((await searchNames('telmah', products))[0]).toBe('Telma H Tablet');
});

test('corrects a rare name when only the correction goes with the second word', async () => {
  const products = [
    createProduct('Ion Tablet', 'Ondansetron 4 mg'),
    ...Array.from({ length: 99 }, (_, index) => createProduct(`Fero ${index}`, 'Iron Sucrose')),
  ];

  expect((await searchNames('ion sucrose', products))[0]).toBe('Fero 0');
});

test('continues with the completions when the exact name ends with a full page', async () => {
  const engine = createEngine([...createVariants('Telma', 12), ...createVariants('Telmax', 1)]);
  const { nextCursor } = await engine.fetchPage({ text: 'telma' });

  const { products } = await engine.fetchPage({ text: 'telma', cursor: nextCursor });

  expect(products.map(product => product.name)).toEqual(['Telmax 1 Tablet']);
});

test('interleaves the products of several corrections', async () => {
  const names = await searchNames('telmo', [
    ...createVariants('Telma', 20),
    ...createVariants('Telmi', 1),
  ]);

  expect(names.slice(0, 2)).toEqual(['Telma 1 Tablet', 'Telmi 1 Tablet']);
});

test.each([
  ['paracitamol 650', 'paracetamol 650'],
  ['प्यारासिटामोल', 'paracetamol'],
  ['paracetamol', null],
  ['parace', null],
])('reports the corrected term of "%s" as %s', async (text, expectedTerm) => {
  expect((await createEngine(CATALOGUE).fetchPage({ text })).correctedTerm).toBe(expectedTerm);
});

test.each(['retirol', 'qqqwwwkkk', '99999'])('finds nothing for "%s"', async text => {
  expect(await searchNames(text)).toEqual([]);
});

test.each([
  [{ category: 'health' }, { category: 'health' }],
  [{ rxRequired: true }, { rxRequired: true }],
  [{ priceBand: 'from100' }, { pricePaise: 10000 }],
  [{ minDiscountPct: 20 }, { discountPct: 35 }],
])('applies %j beyond the first unfiltered page', async (filters, overrides) => {
  const products = createVariants('Telma', 40, index => (index === 38 ? overrides : {}));

  const page = await createEngine(products).fetchPage({ text: 'telma', filters });

  expect(page.products.map(product => product.name)).toEqual(['Telma 39 Tablet']);
});

test('lists every active product of a category for an empty text', async () => {
  const products = await fetchAllPages(createEngine(CATALOGUE), {
    filters: { category: 'medicine' },
  });

  expect(products).toHaveLength(9);
});

describe('on any catalogue of similar brands', () => {
  const BRANDS = ['Telma', 'Telmax', 'Telmi', 'Telmikind', 'Telmore', 'Telmu'];
  const catalogues = fc
    .array(fc.nat(30), { minLength: BRANDS.length, maxLength: BRANDS.length })
    .map(counts => BRANDS.flatMap((brand, index) => createVariants(brand, counts[index])));
  const texts = fc.constantFrom('telma', 'telm', 'telme', 'telma 4', 'telm tablet', 'telme tablt');

  test('paging reaches every product of a name and of its completions', () =>
    fc.assert(
      fc.asyncProperty(catalogues, async products => {
        const matches = await fetchAllPages(createEngine(products), { text: 'telma' });
        const expected = products.filter(product => product.name.startsWith('Telma'));

        expect(matches).toEqual(expect.arrayContaining(expected));
      })
    ));

  test('a first page costs at most 30 reads in 2 round trips', () =>
    fc.assert(
      fc.asyncProperty(catalogues, texts, async (products, text) => {
        const dataSource = createCountingDataSource(createMemoryDataSource(products));

        await createSearchEngine({ dataSource }).fetchPage({ text });

        expect(dataSource.counts.readCount).toBeLessThanOrEqual(30);
        expect(dataSource.counts.roundTripCount).toBeLessThanOrEqual(2);
      })
    ));
});

test('accepts any text', () => {
  const engine = createEngine(CATALOGUE);

  return fc.assert(
    fc.asyncProperty(fc.fullUnicodeString(), async text => {
      expect((await engine.fetchPage({ text })).products).toEqual(expect.any(Array));
    })
  );
});
