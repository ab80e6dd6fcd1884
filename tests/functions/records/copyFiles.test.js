import { CHUNK_BYTES, MAX_UPLOAD_BYTES } from '@kushal/domain/records/files.js';

import { copyFiles } from '../../../functions/src/records/copyFiles.js';
import { deleteFiles } from '../../../functions/src/records/deleteFiles.js';
import { readFileBytes } from '../../../functions/src/records/readFile.js';
import { buildFileBytes, createTestFile } from '../../support/createTestRecord.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();
const { services } = server;

const copyToOrder = fileIds =>
  copyFiles({ fileIds, sourceUserId: 'rina', userId: 'rina', kind: 'order' }, services);

test('keeps the content of a copy after its source is deleted', async () => {
  const bytes = buildFileBytes(11 * CHUNK_BYTES + 7);
  const sourceId = await createTestFile({ userId: 'rina', bytes }, services);

  const [copyId] = await copyToOrder([sourceId]);
  await deleteFiles([sourceId], services);

  const copiedBytes = await readFileBytes(await server.getDocument(`files/${copyId}`), services);
  expect(Buffer.compare(copiedBytes, bytes)).toBe(0);
});

test('gives the copy to the named owner and record', async () => {
  const fileIds = [await createTestFile({ userId: 'operator' }, services)];
  const target = { userId: 'rina', kind: 'record', recordId: 'report' };

  const [copyId] = await copyFiles({ fileIds, sourceUserId: 'operator', ...target }, services);

  expect(await server.getDocument(`files/${copyId}`)).toMatchObject(target);
});

test('refuses a file of another user', async () => {
  const fileId = await createTestFile({ userId: 'arun' }, services);

  await expect(copyToOrder([fileId])).rejects.toMatchObject({ reason: 'file_missing' });
});

test('writes no copy when one upload is incomplete', async () => {
  const completeId = await createTestFile({ userId: 'rina' }, services);
  await server.writeDocuments({ 'files/incomplete': { userId: 'rina', byteCount: 64 } });

  await expect(copyToOrder([completeId, 'incomplete'])).rejects.toMatchObject({
    reason: 'file_missing',
  });
  expect(await server.listDocuments('files')).toHaveLength(2);
});

test('refuses files that total more than 10 MB', async () => {
  await server.writeDocuments({
    'files/first': { userId: 'rina', byteCount: MAX_UPLOAD_BYTES },
    'files/second': { userId: 'rina', byteCount: 1 },
  });

  await expect(copyToOrder(['first', 'second'])).rejects.toMatchObject({
    reason: 'file_too_large',
  });
});
