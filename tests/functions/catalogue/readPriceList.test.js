import fc from 'fast-check';
import Papa from 'papaparse';

import { readPriceList } from '../../../functions/src/catalogue/priceList/readPriceList.js';
import { buildWorkbook, formatSheetRows } from '../../support/buildWorkbook.js';

const readRows = (rows, options) => readPriceList(Buffer.from(Papa.unparse(rows)), options);

const readCell = (header, text) =>
  readRows([
    ['Name', header],
    ['Balm', text],
  ]);

test.each([
  ['MRP', '₹1,055.00', { mrpPaise: 105500 }],
  ['price(₹)', 'Rs. 33.6/-', { mrpPaise: 3360 }],
  ['Disc %', '20%', { discountPct: 20 }],
  ['Discount', '15.00', { discountPct: 15 }],
  ['Stock', '1,200', { stock: 1200 }],
  ['Qty', '২৫', { stock: 25 }],
  ['Rx', 'NO', { rxRequired: false }],
  ['Schedule', 'Sch. H1', { drugSchedule: 'H1' }],
  ['Category', 'Healthcare', { category: 'health' }],
  ['Is_discontinued', 'TRUE', { active: false }],
  ['Status', 'Discontinued', { active: false }],
  ['Item Code', 'h101', { itemCode: 'H101' }],
  ['Stock', '', {}],
  ['Stock', 'N/A', {}],
  ['Rate', '80', {}],
])('reads the %s cell "%s" as %j', async (header, text, expectedFields) => {
  const { entries } = await readCell(header, text);

  expect(entries[0].fields).toEqual({ name: 'Balm', ...expectedFields });
});

test.each([
  ['MRP', '0', 'invalid_mrp'],
  ['MRP', '-5', 'invalid_mrp'],
  ['MRP', '33,60', 'invalid_mrp'],
  ['MRP', '1.055', 'invalid_mrp'],
  ['Discount', '91', 'invalid_discount'],
  ['Discount', '0.2', 'invalid_discount'],
  ['Stock', '-1', 'invalid_stock'],
  ['Stock', '1.000', 'invalid_stock'],
  ['Rx', 'maybe', 'invalid_yes_no'],
  ['Schedule', 'Z', 'invalid_schedule'],
  ['Category', 'Grocery', 'invalid_category'],
  ['Code', '8.90123E+12', 'invalid_item_code'],
  ['Pack', 'x'.repeat(81), 'text_too_long'],
])('refuses the %s cell "%s"', async (header, text, reason) => {
  expect((await readCell(header, text)).errors).toMatchObject([{ rowNumber: 2, reason }]);
});

test('refuses the second row of a product, whatever its case and pack notation', async () => {
  const { errors } = await readRows([
    ['Name', 'Pack'],
    ['Telvora 40 Tablet', '1*10'],
    ['TELVORA 40  TABLET', "10's"],
  ]);

  expect(errors).toEqual([{ rowNumber: 3, reason: 'duplicate_row', firstRowNumber: 2 }]);
});

test('appends a strength column to the salt', async () => {
  const { entries } = await readRows([
    ['Name', 'Salt', 'Strength'],
    ['Telvora', 'Telmisartan', '40 mg'],
  ]);

  expect(entries[0].fields.composition).toBe('Telmisartan 40 mg');
});

describe('with numbered salt columns', () => {
  const rows = [
    ['Name', 'Salt 1', 'Salt 2'],
    ['One salt', 'Paracetamol (500mg)', ''],
    ['Two salts', 'Paracetamol (500mg)', 'Caffeine (30mg)'],
  ];
  const listCompleteness = ({ entries }) =>
    entries.map(entry => entry.fields.isCompositionComplete);

  test('a row that fills them all may be truncated', async () => {
    expect(listCompleteness(await readRows(rows))).toEqual([true, false]);
  });

  test('confirmCompositions marks every row as complete', async () => {
    expect(listCompleteness(await readRows(rows, { confirmCompositions: true }))).toEqual([
      true,
      true,
    ]);
  });
});

test("reads a worksheet's percentage cells", async () => {
  const rows = [
    ['Name', 'Discount'],
    ['Balm', 0.07],
    ['Soap', 0],
  ];

  const { entries } = await readPriceList(buildWorkbook({ Prices: formatSheetRows(rows) }));

  expect(entries.map(({ fields }) => fields.discountPct)).toEqual([7, 0]);
});

describe('for any price list', () => {
  const HEADER = ['Item Code', 'Product Name', 'MRP', 'Disc %', 'Stock'];

  test('notation, separator and title rows do not change the products', async () => {
    const productsArbitrary = fc.array(
      fc.record({
        name: fc.stringMatching(/^[A-Z][a-z]{3}[a-z,;"|]{0,12}$/),
        mrpPaise: fc.integer({ min: 1, max: 1e8 }),
        discountPct: fc.integer({ min: 0, max: 90 }),
        stock: fc.nat(1e6),
      })
    );
    const delimiterArbitrary = fc.constantFrom(',', ';', '\t', '|');

    await fc.assert(
      fc.asyncProperty(productsArbitrary, delimiterArbitrary, async (products, delimiter) => {
        const rows = products.map(({ name, mrpPaise, discountPct, stock }, index) => [
          `h${index}`,
          name,
          `₹${(mrpPaise / 100).toLocaleString('en-IN')}`,
          `${discountPct}%`,
          stock.toLocaleString('en-IN'),
        ]);
        const text = Papa.unparse([['Price list'], [], HEADER, ...rows], { delimiter });

        const { entries } = await readPriceList(Buffer.from(`\ufeff${text}`));

        expect(entries.map(({ fields }) => fields)).toEqual(
          products.map((product, index) => ({ ...product, itemCode: `H${index}` }))
        );
      })
    );
  });

  test('every row is either loaded or refused, once', async () => {
    const cellArbitrary = fc.oneof(fc.fullUnicodeString(), fc.nat(99).map(String));
    const rowsArbitrary = fc.array(fc.array(cellArbitrary, { maxLength: 5 }));

    await fc.assert(
      fc.asyncProperty(rowsArbitrary, async cellRows => {
        const rows = cellRows.map((cells, index) => [`H${index % 4}`, ...cells]);

        const { entries, errors } = await readRows([HEADER, ...rows]);

        const rowNumbers = [...entries, ...errors].map(({ rowNumber }) => rowNumber);
        expect(rowNumbers.sort((first, second) => first - second)).toEqual(
          rows.map((row, index) => index + 2)
        );
      })
    );
  });
});
