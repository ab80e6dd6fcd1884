import { buildTestFacility } from '../../support/buildTestFacility.js';
import { setUpLab } from '../../support/setUpLab.js';

const { server, saveTest } = setUpLab();

const listIndexedTests = async () => (await server.getDocument('labTestIndex/names')).tests;

test('indexes one name for two labs that spell it differently', async () => {
  await server.writeDocuments({ 'facilities/other': buildTestFacility({ type: 'lab' }) });

  await saveTest({ name: 'LIPID-PROFILE' }, { testId: 'other-lipid', facilityId: 'other' });

  expect(await listIndexedTests()).toEqual([
    { testKey: 'lipid profile', name: 'Lipid profile', labCount: 2 },
  ]);
});

test('drops a name from the index when its last test is switched off', async () => {
  await saveTest({ active: false });

  expect(await listIndexedTests()).toEqual([]);
});

test('stores one of two concurrent tests with the same name in a lab', async () => {
  const outcomes = await Promise.allSettled(
    ['first', 'second'].map(testId => saveTest({ name: 'ECG' }, { testId }))
  );

  expect(outcomes.map(({ reason }) => reason?.reason).sort()).toEqual([
    'duplicate_test',
    undefined,
  ]);
});

test('audits a price change', async () => {
  await saveTest({ pricePaise: 55000 });

  expect(await server.listDocuments('auditEvents')).toContainEqual(
    expect.objectContaining({ before: { pricePaise: 60000 }, after: { pricePaise: 55000 } })
  );
});

test.each([
  ['a zero price', { pricePaise: 0 }, {}, 'invalid_argument'],
  ['a name without a letter or digit', { name: '--' }, {}, 'invalid_test_name'],
  ['an unknown lab', {}, { facilityId: 'missing' }, 'not_found'],
])('refuses %s', async (description, fields, ids, reason) => {
  await expect(saveTest(fields, ids)).rejects.toMatchObject({ reason });
});
