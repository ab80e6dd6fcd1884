import { CHUNK_BYTES, MAX_UPLOAD_BYTES } from '@kushal/domain/records/files.js';
import { deleteDoc, doc, serverTimestamp } from 'firebase/firestore';

import { buildFileBytes } from '../support/createTestRecord.js';
import { isAllowed, setUpRules, SIGNED_IN_ACTORS } from '../support/setUpRules.js';

const rules = setUpRules();

const upload = {
  userId: 'owner',
  recordId: 'report',
  kind: 'upload',
  mime: 'image/jpeg',
  byteCount: 64,
  pendingSince: serverTimestamp(),
};
const sharedRecord = {
  'records/report': { userId: 'owner', fileIds: ['stored'] },
  'recordShares/report_doctor': { userId: 'owner' },
  'recordShares/report_suspendedDoctor': { userId: 'owner' },
};

const buildChunk = (byteCount, signature) => ({
  base64: Buffer.from(buildFileBytes(byteCount, signature)).toString('base64'),
});

describe.each([
  ['upload', { readers: ['owner', 'doctor'], creators: ['owner'], deleters: ['owner'] }],
  ['record', { readers: ['owner', 'doctor'], creators: [], deleters: [] }],
  ['order', { readers: ['owner', 'operator'], creators: [], deleters: [] }],
  ['application', { readers: ['owner', 'operator'], creators: [], deleters: [] }],
])('a file of kind %s', (kind, { readers, creators, deleters }) => {
  const file = { ...upload, kind, byteCount: CHUNK_BYTES + 64 };

  rules.describeAccess({
    collectionPath: 'files',
    document: file,
    fixtures: sharedRecord,
    update: { byteCount: 1 },
    allowed: { get: readers, create: creators, delete: deleters },
  });

  rules.describeAccess({
    collectionPath: 'files/stored/chunks',
    documentId: '0',
    document: buildChunk(64),
    fixtures: { ...sharedRecord, 'files/stored': file },
    newDocumentId: '1',
    update: buildChunk(32),
    allowed: { get: readers, list: readers, create: creators, delete: deleters },
  });
});

test.each([
  ['an extra field', { name: 'scan.jpg' }],
  ['a size one byte over 10 MB', { byteCount: MAX_UPLOAD_BYTES + 1 }],
  ['a size of zero', { byteCount: 0 }],
  ['the type image/gif', { mime: 'image/gif' }],
  ['an exemption from the deletion job', { pendingSince: null }],
])('denies a file with %s', async (description, fields) => {
  expect(await rules.canSet('owner', 'files/created', { ...upload, ...fields })).toBe(false);
});

test.each([
  ['image/jpeg', '\xff\xd8\xff'],
  ['image/png', '\x89PNG\r\n\x1a\n'],
  ['application/pdf', '%PDF-'],
])('allows a full first chunk with the signature of %s', async (mime, signature) => {
  await rules.writeDocuments({ 'files/stored': { ...upload, mime, byteCount: CHUNK_BYTES } });
  const chunk = buildChunk(CHUNK_BYTES, signature);

  expect(await rules.canSet('owner', 'files/stored/chunks/0', chunk)).toBe(true);
});

test.each([
  ['the signature of another type', '0', buildChunk(64, '%PDF-')],
  ['more bytes than the file declares', '0', buildChunk(65)],
  ['an index after the last', '1', buildChunk(64)],
  ['a padded index', '00', buildChunk(64)],
  ['text that is not base64', '0', { base64: `/9j/${'অ'.repeat(82)}==` }],
  ['an extra field', '0', { ...buildChunk(64), extra: 'a' }],
])('denies a chunk with %s', async (description, chunkId, chunk) => {
  await rules.writeDocuments({ 'files/stored': upload });

  expect(await rules.canSet('owner', `files/stored/chunks/${chunkId}`, chunk)).toBe(false);
});

test('denies a chunk without a file', async () => {
  expect(await rules.canSet('owner', 'files/missing/chunks/0', buildChunk(64))).toBe(false);
});

test('denies deleting a file without its chunks', async () => {
  await rules.writeDocuments({ 'files/stored': upload, 'files/stored/chunks/0': buildChunk(64) });

  expect(await isAllowed(deleteDoc(doc(rules.getClient('owner'), 'files/stored')))).toBe(false);
});

test('denies a doctor a file that the shared record does not list', async () => {
  await rules.writeDocuments({ ...sharedRecord, 'files/unlisted': upload });
  expect(await rules.listReaders('files/unlisted')).toEqual(['owner']);
});

test('shows a signed-in user that a file is missing', async () => {
  expect(await rules.listReaders('files/missing')).toEqual(SIGNED_IN_ACTORS);
});

test.each(['files/missing', 'files/missing/chunks/0'])(
  'allows a signed-in user a replayed delete of %s',
  async documentPath => {
    expect(await rules.listDeleters(documentPath)).toEqual(SIGNED_IN_ACTORS);
  }
);
