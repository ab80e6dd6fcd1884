import { createTestRecord } from '../../support/createTestRecord.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();

const RECORD_PATHS = ['records', 'recordShares', 'files', 'files/report_page/chunks'];

const countRecordDocuments = async () =>
  (await Promise.all(RECORD_PATHS.map(server.listDocuments))).flat().length;

let owner;
let otherUser;

beforeEach(async () => {
  [owner, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  await createTestRecord({ id: 'report', userId: owner.id }, server.services);
  await server.writeDocuments({
    'recordShares/report_sen': { userId: owner.id, recordId: 'report', doctorId: 'sen' },
  });
});

describe('deleteRecord', () => {
  test('deletes the record with its shares, files and chunks', async () => {
    await server.call(owner, 'deleteRecord', { recordId: 'report' });

    expect(await countRecordDocuments()).toBe(0);
  });

  test('succeeds when it is repeated', async () => {
    await server.call(owner, 'deleteRecord', { recordId: 'report' });

    expect(await server.call(owner, 'deleteRecord', { recordId: 'report' })).toEqual({});
  });

  test('keeps the record of another user', async () => {
    await server.call(otherUser, 'deleteRecord', { recordId: 'report' });

    expect(await countRecordDocuments()).toBe(RECORD_PATHS.length);
  });
});

describe('revokeShare', () => {
  test('deletes the share of the caller', async () => {
    await server.call(owner, 'revokeShare', { recordId: 'report', doctorId: 'sen' });

    expect(await server.listDocuments('recordShares')).toEqual([]);
  });

  test('keeps the share of another user', async () => {
    await server.call(otherUser, 'revokeShare', { recordId: 'report', doctorId: 'sen' });

    expect(await server.listDocuments('recordShares')).toHaveLength(1);
  });
});
