import { DAY_MS } from '@kushal/domain/common/time.js';

import { deleteIncompleteUploads } from '../../../functions/src/records/deleteIncompleteUploads.js';
import { createTestFile } from '../../support/createTestRecord.js';
import { setUpServer, TEST_START_TIME } from '../../support/setUpServer.js';

const server = setUpServer();

const upload = { userId: 'rina', recordId: 'report', pendingSince: new Date(TEST_START_TIME) };

const runJobAfter = delayMs => {
  server.setTime(TEST_START_TIME + delayMs);
  return deleteIncompleteUploads(server.services);
};

beforeEach(() =>
  server.writeDocuments({ 'files/page': upload, 'files/page/chunks/0': { base64: 'AQ==' } })
);

test('deletes an upload with no record, and its chunks, after a day', async () => {
  await runJobAfter(DAY_MS);

  expect(await server.listDocuments('files')).toEqual([]);
  expect(await server.listDocuments('files/page/chunks')).toEqual([]);
});

test('keeps an upload that began less than a day ago', async () => {
  await runJobAfter(DAY_MS - 1);

  expect(await server.listDocuments('files')).toHaveLength(1);
});

test('keeps a page that its record lists, and does not examine it again', async () => {
  await server.writeDocuments({ 'records/report': { userId: 'rina', fileIds: ['page'] } });

  await runJobAfter(DAY_MS);

  expect(await server.getDocument('files/page')).toMatchObject({ pendingSince: null });
});

test('deletes a page that its record does not list', async () => {
  await server.writeDocuments({ 'records/report': { userId: 'rina', fileIds: ['other'] } });

  await runJobAfter(DAY_MS);

  expect(await server.getDocument('files/page')).toBeNull();
});

test('keeps the copy of an order', async () => {
  const copyId = await createTestFile({ userId: 'rina', kind: 'order' }, server.services);

  await runJobAfter(DAY_MS);

  expect(await server.getDocument(`files/${copyId}`)).not.toBeNull();
});
