import { randomUUID } from 'node:crypto';

import {
  CHUNK_BYTES,
  JPEG_MIME,
  MAX_UPLOAD_BYTES,
  PDF_MIME,
  PNG_MIME,
} from '@kushal/domain/records/files.js';
import { waitFor } from '@testing-library/react-native';

import { createMemoryMediaStore } from '../../dev/standIns/createMemoryMediaStore.js';
import { decodeDataUri, getDataUriMime } from '../../src/utilities/dataUri.js';
import { toAppError } from '../../src/utilities/toAppError.js';
import { buildFileBytes } from '../support/createTestRecord.js';
import { setUpClient } from '../support/setUpClient.js';

/** The emulator evaluates the rules on each chunk's bytes, which is slow on a busy machine. */
const LARGE_FILE_TIMEOUT_MS = 300000;

const { server, renderApp } = setUpClient();

const createReleaseMediaStore = async () =>
  (await renderApp({ user: await server.createUser() })).services.mediaStore;

const getRefusalReason = request =>
  request.then(
    () => null,
    error => toAppError(error).reason
  );

let key;

beforeEach(() => {
  key = `${randomUUID()}_page`;
});

describe.each([
  ['Firestore', createReleaseMediaStore],
  ['memory', createMemoryMediaStore],
])('the %s MediaStore', (name, createMediaStore) => {
  let mediaStore;

  beforeEach(async () => {
    mediaStore = await createMediaStore();
  });

  test(
    'returns a 10 MB file identical after a round trip',
    async () => {
      const bytes = buildFileBytes(MAX_UPLOAD_BYTES, '%PDF-');

      await mediaStore.put(key, bytes, PDF_MIME);

      expect(Buffer.compare(decodeDataUri(await mediaStore.getUrl(key)), bytes)).toBe(0);
    },
    LARGE_FILE_TIMEOUT_MS
  );

  test('returns a data URI of the stored type', async () => {
    await mediaStore.put(key, buildFileBytes(64, '\x89PNG\r\n\x1a\n'), PNG_MIME);

    expect(getDataUriMime(await mediaStore.getUrl(key))).toBe(PNG_MIME);
  });

  test('reports progress up to the size of the file', async () => {
    const onProgress = jest.fn();

    await mediaStore.put(key, buildFileBytes(CHUNK_BYTES + 1), JPEG_MIME, { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(CHUNK_BYTES + 1);
  });

  test.each(
    [
      ['one byte over 10 MB', buildFileBytes(MAX_UPLOAD_BYTES + 1), JPEG_MIME, 'file_too_large'],
      ['of another type', buildFileBytes(64, 'GIF89a'), 'image/gif', 'unsupported_file'],
      ['whose bytes contradict its type', buildFileBytes(64), PDF_MIME, 'unsupported_file'],
      ['that is empty', new Uint8Array(0), JPEG_MIME, 'unsupported_file'],
    ].map(([description, bytes, mime, reason]) => ({ description, bytes, mime, reason }))
  )('refuses a file $description', async ({ bytes, mime, reason }) => {
    expect(await getRefusalReason(mediaStore.put(key, bytes, mime))).toBe(reason);
  });

  test('keeps the first file when its key is used again', async () => {
    await mediaStore.put(key, buildFileBytes(64), JPEG_MIME);

    const reason = await getRefusalReason(mediaStore.put(key, buildFileBytes(32), JPEG_MIME));

    expect(reason).toBe('permission_denied');
    expect(decodeDataUri(await mediaStore.getUrl(key))).toHaveLength(64);
  });

  test('rejects a cancelled upload', async () => {
    const options = { signal: AbortSignal.abort() };

    const upload = mediaStore.put(key, buildFileBytes(), JPEG_MIME, options);

    expect(await getRefusalReason(upload)).toBe('upload_cancelled');
  });

  test('reports a removed file as missing', async () => {
    await mediaStore.put(key, buildFileBytes(), JPEG_MIME);

    await mediaStore.remove(key);

    expect(await getRefusalReason(mediaStore.getUrl(key))).toBe('file_missing');
  });

  test('ignores the removal of a missing file', async () => {
    expect(await getRefusalReason(mediaStore.remove(key))).toBeNull();
  });
});

test('the Firestore MediaStore leaves no chunk of an interrupted upload', async () => {
  const mediaStore = await createReleaseMediaStore();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await getRefusalReason(mediaStore.put(key, buildFileBytes(3 * CHUNK_BYTES), JPEG_MIME, options));

  await waitFor(async () => expect(await server.getDocument(`files/${key}`)).toBeNull());
  expect(await server.listDocuments(`files/${key}/chunks`)).toEqual([]);
});
