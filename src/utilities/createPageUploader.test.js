import { DomainError } from '@kushal/domain/common/DomainError.js';
import { getFileRecordId } from '@kushal/domain/records/files.js';

import { createMemoryMediaStore } from '../../dev/standIns/createMemoryMediaStore.js';
import { buildFileBytes } from '../../tests/support/createTestRecord.js';
import { createPageUploader } from './createPageUploader.js';

const pages = [
  { id: 'first', bytes: buildFileBytes(25), mime: 'image/jpeg' },
  { id: 'second', bytes: buildFileBytes(75), mime: 'image/jpeg' },
];

let mediaStore;
let uploader;
let onProgress;

beforeEach(() => {
  mediaStore = createMemoryMediaStore();
  uploader = createPageUploader(mediaStore);
  onProgress = jest.fn();
});

test('names the upload in each file id', async () => {
  const fileIds = await uploader.uploadPages(pages, onProgress);

  expect(fileIds.map(getFileRecordId)).toEqual([uploader.uploadId, uploader.uploadId]);
});

test('reports progress as a fraction of all the bytes', async () => {
  await uploader.uploadPages(pages, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
});

test('sends only the failed page again', async () => {
  const put = jest.spyOn(mediaStore, 'put');
  put.mockResolvedValueOnce().mockRejectedValueOnce(new DomainError('unreachable'));
  await expect(uploader.uploadPages(pages, onProgress)).rejects.toThrow('unreachable');

  await uploader.uploadPages(pages, onProgress);

  expect(put.mock.calls.map(([, bytes]) => bytes.length)).toEqual([25, 75, 75]);
});

test('rejects at once when a stalled upload is cancelled', async () => {
  jest.spyOn(mediaStore, 'put').mockReturnValue(new Promise(() => {}));
  const upload = uploader.uploadPages(pages, onProgress);

  uploader.cancelUpload();

  await expect(upload).rejects.toThrow('upload_cancelled');
});

test('keeps the files of a record whose write is pending, and discards the others', async () => {
  const [keptId, discardedId] = await uploader.uploadPages(pages, onProgress);

  uploader.attachFiles([pages[0]], () => new Promise(() => {}));
  uploader.discardFiles();

  await expect(mediaStore.getUrl(keptId)).resolves.toMatch(/^data:/);
  await expect(mediaStore.getUrl(discardedId)).rejects.toThrow('file_missing');
});

test('discards the files of a record whose write failed', async () => {
  const [fileId] = await uploader.uploadPages(pages, onProgress);
  const writeRecord = jest.fn().mockRejectedValue(new DomainError('unreachable'));
  await expect(uploader.attachFiles(pages, writeRecord)).rejects.toThrow('unreachable');

  uploader.discardFiles();

  await expect(mediaStore.getUrl(fileId)).rejects.toThrow('file_missing');
});
