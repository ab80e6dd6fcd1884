import { readFileSync } from 'node:fs';

import { buildTestFacility } from '../../support/buildTestFacility.js';
import { setUpServer } from '../../support/setUpServer.js';

const SAMPLE_CSV = readFileSync('dev/samples/facilities.csv', 'utf8');
const HEADER = 'name,type,lat,lng,phone';

const server = setUpServer();
let operator;

const importCsv = (text, isDryRun = false) =>
  server.call(operator, 'importFacilities', {
    fileBase64: Buffer.from(text).toString('base64'),
    isDryRun,
  });

const buildCsv = rowCount =>
  [
    HEADER,
    ...Array.from({ length: rowCount }, (_, index) => `Lab ${index},lab,22.5,88.3,102`),
  ].join('\n');

beforeEach(async () => {
  operator = await server.createUser({ role: 'operator' });
});

test('imports the valid rows as unverified', async () => {
  await importCsv(SAMPLE_CSV);

  const facilities = await server.listDocuments('facilities');
  expect(facilities.map(({ verified }) => verified)).toEqual([false, false, false, false]);
});

test('refuses the row whose coordinates are outside the region', async () => {
  const { errors } = await importCsv(SAMPLE_CSV);

  expect(errors).toMatchObject([{ rowNumber: 6, reason: 'row_outside_region' }]);
});

test('writes nothing in a dry run', async () => {
  expect(await importCsv(SAMPLE_CSV, true)).toMatchObject({ newCount: 4, errorCount: 1 });
  expect(await server.listDocuments('facilities')).toEqual([]);
});

test('adds nothing when the file is imported again', async () => {
  await importCsv(SAMPLE_CSV);

  expect(await importCsv(SAMPLE_CSV)).toMatchObject({ newCount: 0, duplicateCount: 4 });
});

test('adds each row once when two operators import at once', async () => {
  await Promise.all([importCsv(SAMPLE_CSV), importCsv(SAMPLE_CSV)]);

  expect(await server.listDocuments('facilities')).toHaveLength(4);
});

test.each([
  ['100 m away as a duplicate', '22.529', 0],
  ['2 km away as a branch', '22.546', 1],
])('treats a stored name %s', async (description, lat, newCount) => {
  await server.writeDocuments({ 'facilities/lakeside': buildTestFacility({ lat: 22.528 }) });

  const result = await importCsv(`${HEADER}\nLAKESIDE General Hospital,hospital,${lat},88.366,102`);

  expect(result.newCount).toBe(newCount);
});

test('names a missing column', async () => {
  await expect(importCsv('name,type,lat,lng\nA,lab,22.5,88.3')).rejects.toMatchObject({
    reason: 'missing_columns',
    details: { fields: ['phone'] },
  });
});

test('imports 2,000 rows', async () => {
  await importCsv(buildCsv(2000));

  expect(await server.listDocuments('facilities')).toHaveLength(2000);
});

test('refuses 2,001 rows', async () => {
  await expect(importCsv(buildCsv(2001))).rejects.toMatchObject({ reason: 'too_many_rows' });
});
