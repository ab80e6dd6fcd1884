import { execFileSync } from 'node:child_process';

import { readTable } from '../../../functions/src/common/tables/readTable.js';
import { buildWorkbook, formatSheetRows } from '../../support/buildWorkbook.js';

const OPTIONS = {
  headerNames: { name: ['product name', 'name'], mrp: ['mrp', 'price'] },
  requiredFields: ['name'],
  maxRowCount: 3,
};

const readContent = content => readTable(Buffer.from(content), OPTIONS);
const listValues = async content => (await readContent(content)).rows.map(({ values }) => values);

test.each([
  ['commas', 'Name,MRP\nBalm,85'],
  ['semicolons', 'Name;MRP\nBalm;85'],
  ['tabs', 'Name\tMRP\nBalm\t85'],
  ['pipes', 'Name|MRP\nBalm|85'],
  ['a BOM and quotes', '\ufeff"Name","MRP"\r\n"Balm","85"\r\n'],
  ['CR line ends', 'Name,MRP\rBalm,85\r'],
  ['a decorated header', 'PRODUCT_NAME , M.R.P. (Rs)\n Balm\0 , 85 '],
  ['a title with commas above semicolons', 'Prices, January, 2027\n\nName;MRP\n;\nBalm;85'],
  ['a repeated header', 'Name,MRP\nName,MRP\nBalm,85'],
])('reads CSV with %s', async (description, text) => {
  expect(await listValues(text)).toEqual([{ name: 'Balm', mrp: '85' }]);
});

test('numbers rows as a spreadsheet shows them', async () => {
  const { rows } = await readContent('Title\n\nName,MRP\n"Two\nlines",85\n\nSoap,20');

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
});

test('maps the preferred header name and ignores the other', async () => {
  expect((await readContent('Name,Price,MRP')).columns).toEqual([
    { header: 'Name', field: 'name' },
    { header: 'Price', field: null },
    { header: 'MRP', field: 'mrp' },
  ]);
});

test('marks a row that an unquoted separator made longer than the header', async () => {
  expect((await readContent('Name,MRP\nBalm,1,055.00')).rows[0].hasExtraCells).toBe(true);
});

test('reads the worksheet that has the header', async () => {
  const workbook = buildWorkbook({
    Notes: formatSheetRows([['Terms of sale']]),
    Prices: formatSheetRows([['January'], [], ['Name', 'MRP'], ['Balm', 0.1 + 0.2]]),
  });

  expect(await readContent(workbook)).toMatchObject({
    sheetName: 'Prices',
    rows: [{ rowNumber: 4, values: { name: 'Balm', mrp: '0.3' } }],
  });
});

test.each([
  ['an empty file', '', 'missing_columns'],
  ['a header without a required field', 'MRP\n85', 'missing_columns'],
  ['two columns for one field', 'Name,MRP,MRP', 'duplicate_column'],
  ['more than maxRowCount rows', 'Name\na\nb\nc\nd', 'too_many_rows'],
  ['an unclosed quote', 'Name,MRP\n"Balm,85\nSoap,20', 'unclosed_quote'],
  ['UTF-16', Buffer.from('\ufeffName,MRP', 'utf16le'), 'not_utf8'],
  ['a legacy XLS file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'unreadable_table'],
  ['a truncated workbook', buildWorkbook({ Prices: '' }).subarray(0, 90), 'unreadable_table'],
])('refuses %s', async (description, content, reason) => {
  await expect(readContent(content)).rejects.toMatchObject({ reason });
});

describe('in a process with a 96 MB heap', () => {
  const MAX_RESIDENT_MB = 256;
  const SCRIPT = `
    import { readFileSync } from 'node:fs';
    import { readTable } from './functions/src/common/tables/readTable.js';
    const { reason } = await readTable(readFileSync(0), ${JSON.stringify(OPTIONS)}).catch(e => e);
    console.log(JSON.stringify({ reason, residentMb: process.resourceUsage().maxRSS / 1024 }));`;

  /** On Linux a child's peak RSS starts at its parent's, so the parent is a shell and not Jest. */
  const readInChildProcess = input => {
    const command = [process.execPath, '--max-old-space-size=96', '--input-type=module'];
    const shellArguments = ['-c', '"$@"; exit', 'sh', ...command, '--eval', SCRIPT];
    return JSON.parse(execFileSync('sh', shellArguments, { input }));
  };

  /** Declares every entry as one byte long, in its local header. */
  const falsifySizes = workbook => {
    const signature = Buffer.from('504b0304', 'hex');
    let offset = workbook.indexOf(signature);
    while (offset !== -1) {
      workbook.writeUInt32LE(1, offset + 22);
      offset = workbook.indexOf(signature, offset + 1);
    }
    return workbook;
  };
  const buildCompressedWorkbook = () => buildWorkbook({ Prices: ' '.repeat(100 * 1024 * 1024) });
  const buildSparseWorkbook = () =>
    buildWorkbook({ Prices: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' });

  test.each([
    [
      '100 MB of XML with false sizes',
      () => falsifySizes(buildCompressedWorkbook()),
      'file_too_large',
    ],
    ['one cell at the last address of a sheet', buildSparseWorkbook, 'file_too_large'],
    ['a million CSV rows', () => `Name\n${'a\n'.repeat(1e6)}`, 'too_many_rows'],
  ])('refuses %s', (description, buildInput, expectedReason) => {
    const result = readInChildProcess(buildInput());

    expect(result.reason).toBe(expectedReason);
    expect(result.residentMb).toBeLessThan(MAX_RESIDENT_MB);
  });
});
