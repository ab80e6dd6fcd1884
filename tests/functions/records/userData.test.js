import { deleteUserData, exportUserData } from '../../../functions/src/records/userData.js';
import { createTestFile, createTestRecord } from '../../support/createTestRecord.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();
const { services } = server;

beforeEach(async () => {
  await createTestRecord({ id: 'own', userId: 'rina' }, services);
  await createTestRecord({ id: 'foreign', userId: 'arun' }, services);
  await server.writeDocuments({
    'recordShares/own_sen': { userId: 'rina', doctorId: 'sen' },
    'recordShares/foreign_basu': { userId: 'arun', doctorId: 'basu' },
  });
});

test('exports only the records, shares and files of the user', async () => {
  expect(await exportUserData('rina', services)).toMatchObject({
    records: [{ id: 'own' }],
    recordShares: [{ id: 'own_sen' }],
    files: [{ id: 'own_page' }],
  });
});

test('deletes only the records, shares, files and chunks of the user', async () => {
  await deleteUserData('rina', services);

  expect(await server.listIds('records')).toEqual(['foreign']);
  expect(await server.listIds('recordShares')).toEqual(['foreign_basu']);
  expect(await server.listIds('files')).toEqual(['foreign_page']);
  expect(await server.listIds('files/own_page/chunks')).toEqual([]);
});

test('deletes the shares that a doctor received', async () => {
  await deleteUserData('sen', services);

  expect(await server.listIds('recordShares')).toEqual(['foreign_basu']);
});

test('keeps the copy of an order, without its owner', async () => {
  const copyId = await createTestFile({ userId: 'rina', kind: 'order' }, services);

  await deleteUserData('rina', services);

  expect(await server.getDocument(`files/${copyId}`)).toMatchObject({ userId: null });
});
