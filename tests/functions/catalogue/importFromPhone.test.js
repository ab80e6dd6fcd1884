import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@kushal/domain/catalogue/limits.js';
import { isOrderable } from '@kushal/domain/catalogue/isOrderable.js';

import { CHUNK_COUNT_PER_CALL } from '../../../functions/src/catalogue/applyPriceList.js';
import { IMPORT_CHUNK_SIZE } from '../../../functions/src/catalogue/priceList/addImportWrites.js';
import { IMPORT_LIFETIME_MS } from '../../../functions/src/catalogue/priceList/storedImports.js';
import { buildTestProduct } from '../../support/buildTestProduct.js';
import { setUpServer, TEST_START_TIME } from '../../support/setUpServer.js';

const server = setUpServer();
let operator;

beforeEach(async () => {
  operator = await server.createUser({ role: 'operator' });
});

const previewCsv = (text, options) =>
  server.call(operator, 'previewPriceList', {
    fileName: 'prices.csv',
    fileBase64: Buffer.from(text).toString('base64'),
    defaultStock: 0,
    defaultDiscountPct: 0,
    confirmCompositions: false,
    ...options,
  });

const applyNextPart = ({ importId }) => server.call(operator, 'applyPriceList', { importId });

const importCsv = async (text, options) => applyNextPart(await previewCsv(text, options));

const storeProduct = fields =>
  server.writeDocuments({ 'products/stored': buildTestProduct({ itemCode: 'H1', ...fields }) });

const getStoredProduct = () => server.getDocument('products/stored');

const setStock = stock => server.updateDocument('products/stored', { stock });

test('previews the columns and the new, changed and refused rows', async () => {
  await storeProduct({ mrpPaise: 10000 });

  const preview = await previewCsv('Code,Name,MRP,Rate\nH1,,120,\nH2,Balm,85,\nH3,Soap,,');

  expect(preview).toMatchObject({
    columns: [{ field: 'itemCode' }, { field: 'name' }, { field: 'mrpPaise' }, { field: null }],
    counts: { created: 1, changed: 1, unchanged: 0, refused: 1 },
    rows: {
      created: [{ rowNumber: 3, name: 'Balm' }],
      changed: [{ rowNumber: 2, before: { mrpPaise: 10000 }, after: { mrpPaise: 12000 } }],
      refused: [{ rowNumber: 4, reason: 'missing_mrp' }],
    },
  });
});

test('a preview writes no product', async () => {
  await previewCsv('Name,MRP\nBalm,85');

  expect(await server.listDocuments('products')).toEqual([]);
});

test("creates a product with the import's defaults and its manufacturer as supplier", async () => {
  await importCsv('Name,Company,MRP\nTelvora Tablet,Hooghly Labs,100', {
    defaultStock: 50,
    defaultDiscountPct: 10,
  });

  const [supplier] = await server.listDocuments('suppliers');
  expect(supplier).toMatchObject({ name: 'Hooghly Labs', kind: 'manufacturer' });
  expect(await server.listDocuments('products')).toMatchObject([
    { stock: 50, pricePaise: 9000, rxRequired: true, supplierId: supplier.id },
  ]);
});

test('an imported name enters the search vocabulary', async () => {
  await importCsv('Name,MRP\nTelvora Tablet,100');

  expect(JSON.stringify(await server.listDocuments('searchShards'))).toContain('telvora');
});

test('a morphine tablet from a file with no schedule column cannot be ordered', async () => {
  await importCsv('Name,Composition,MRP,Rx\nMorvana Tablet,Morphine 10mg,58,No');

  expect((await server.listDocuments('products')).map(isOrderable)).toEqual([false]);
});

test('changes only the columns that the file contains', async () => {
  await storeProduct({ stock: 7 });
  const storedProduct = await getStoredProduct();

  await importCsv('Code,Discontinued\nh1,yes', { defaultStock: 50, defaultDiscountPct: 5 });

  expect(await getStoredProduct()).toEqual({ ...storedProduct, active: false });
});

test('gives its code to the product with the same name, manufacturer and pack', async () => {
  await storeProduct({ itemCode: null, name: 'Balm', manufacturer: 'Aram', packLabel: '1*10' });

  await importCsv("Code,Name,Company,Pack\nH9,BALM,aram,10's");

  expect(await server.listDocuments('products')).toMatchObject([{ id: 'stored', itemCode: 'H9' }]);
});

test('refuses a second row that matches the same stored product', async () => {
  await storeProduct({ name: 'Balm', manufacturer: '', packLabel: '' });

  const { rows } = await previewCsv('Code,Name,MRP\nH1,,90\n,Balm,95');

  expect(rows.refused).toEqual([{ rowNumber: 3, reason: 'duplicate_row', firstRowNumber: 2 }]);
});

test('keeps a confirmed composition that the file truncates', async () => {
  await storeProduct({ composition: 'Paracetamol 325 mg + Caffeine 30 mg' });

  const { counts } = await previewCsv('Code,Salt 1\nH1,Paracetamol (325mg)');

  expect(counts).toMatchObject({ changed: 0, unchanged: 1 });
});

test('a second run changes nothing', async () => {
  const text = 'Name,Composition,Pack,MRP,Stock\nTelvora Tablet,Telmisartan (40mg),1*10,100,250';
  await importCsv(text);

  expect(await previewCsv(text)).toMatchObject({ changeCount: 0, counts: { unchanged: 1 } });
});

test('keeps the sales made since the preview', async () => {
  await storeProduct({ stock: 100 });
  const preview = await previewCsv('Code,Stock\nH1,250');
  await setStock(97);

  await applyNextPart(preview);

  expect((await getStoredProduct()).stock).toBe(247);
});

test('concurrent and repeated calls apply a stock change once', async () => {
  await storeProduct({ stock: 100 });
  const preview = await previewCsv('Code,Stock\nH1,250');

  await Promise.all([applyNextPart(preview), applyNextPart(preview)]);
  await applyNextPart(preview);

  expect((await getStoredProduct()).stock).toBe(250);
});

test('an interrupted import resumes without undoing a later sale', async () => {
  await storeProduct({ stock: 100 });
  const rowCountPerCall = CHUNK_COUNT_PER_CALL * IMPORT_CHUNK_SIZE;
  const newRows = Array.from({ length: rowCountPerCall }, (_, index) => `N${index},Balm,85,1`);
  const text = ['Code,Name,MRP,Stock', 'H1,,,250', ...newRows].join('\n');
  await importCsv(text);
  await setStock(247);

  const progress = await importCsv(text);

  expect(progress).toEqual({ appliedCount: rowCountPerCall + 1, isComplete: true });
  expect((await getStoredProduct()).stock).toBe(247);
});

test('records one audit event with the counts', async () => {
  await importCsv('Name,MRP\nBalm,85\nSoap,0');

  expect(await server.listDocuments('auditEvents')).toMatchObject([
    { actorId: operator.id, after: { fileName: 'prices.csv', created: 1, refused: 1 } },
  ]);
});

test('refuses a preview after another import has written', async () => {
  const preview = await previewCsv('Name,MRP\nBalm,85');
  server.setTime(TEST_START_TIME + 1);
  await importCsv('Name,MRP\nSoap,20');

  await expect(applyNextPart(preview)).rejects.toMatchObject({ reason: 'import_outdated' });
});

test('refuses an expired preview', async () => {
  const preview = await previewCsv('Name,MRP\nBalm,85');
  server.setTime(TEST_START_TIME + IMPORT_LIFETIME_MS);

  await expect(applyNextPart(preview)).rejects.toMatchObject({ reason: 'import_outdated' });
});

test.each([
  ['no data rows', 'Name,MRP', 'no_rows'],
  ['too many rows', `Name\n${'a\n'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`, 'too_many_rows'],
  ['too many bytes', 'a'.repeat(MAX_IMPORT_BYTES + 3), 'invalid_argument'],
])('refuses a file with %s', async (description, text, reason) => {
  await expect(previewCsv(text)).rejects.toMatchObject({ reason });
});
