import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../../../dev/environment.js';
import {
  LOCAL_FIRESTORE_HOST,
  LOCAL_PROJECT_ID,
} from '../../../scripts/common/connectToProject.js';
import { setUpServer } from '../../support/setUpServer.js';

const PRICE_LIST = `Item Code,Product Name,Composition,Pack,Company,MRP
H101,Telvora 40 Tablet,Telmisartan (40mg),1*10,Hooghly Labs,100.00
H102,Parasure 650 Tablet,Paracetamol 650 mg,15's,Hooghly Labs,free`;

const server = setUpServer();
const directory = mkdtempSync(path.join(tmpdir(), 'kushal-import-'));

afterAll(() => rmSync(directory, { recursive: true }));

const runImport = (text, ...options) => {
  const filePath = path.join(directory, 'prices.csv');
  writeFileSync(filePath, text);
  return promisify(execFile)(
    process.execPath,
    ['scripts/importCatalogue.js', filePath, '--project', server.projectId, ...options],
    { env: process.env }
  );
};

test('a dry run prints only the products and errors, as JSON', async () => {
  const { stdout } = await runImport(PRICE_LIST, '--dry-run', '--default-discount', '20');

  expect(JSON.parse(stdout)).toEqual({
    products: [expect.objectContaining({ name: 'Telvora 40 Tablet', pricePaise: 8000, stock: 0 })],
    errors: [{ rowNumber: 3, message: expect.stringContaining('MRP "free"') }],
  });
});

test('loads the good rows and reports the bad one', async () => {
  const { stdout } = await runImport(PRICE_LIST, '--default-stock', '50');

  expect(stdout).toMatch(/^Row 3: MRP "free".*\n1 new, 0 changed, 0 unchanged, 1 refused\n$/);
  expect(await server.listDocuments('products')).toMatchObject([{ itemCode: 'H101', stock: 50 }]);
});

test('a second run writes no document', async () => {
  const listUpdateTimes = async () => {
    const collections = await server.services.firestore.listCollections();
    const snapshots = await Promise.all(collections.map(collection => collection.get()));
    return snapshots.flatMap(({ docs }) => docs.map(({ updateTime }) => updateTime));
  };
  await runImport(PRICE_LIST);
  const updateTimes = await listUpdateTimes();

  await runImport(PRICE_LIST);

  expect(await listUpdateTimes()).toEqual(updateTimes);
});

test('exits with status 1 and the cause for a file with no header', async () => {
  await expect(runImport('a,b\n1,2', '--dry-run')).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('No header row found'),
  });
});

test('the default target is the emulator of npm run dev', () => {
  expect([LOCAL_PROJECT_ID, LOCAL_FIRESTORE_HOST]).toEqual([
    PROJECT_ID,
    `${LOOPBACK_HOST}:${getPorts(0).firestore}`,
  ]);
});
