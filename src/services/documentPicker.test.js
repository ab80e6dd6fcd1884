import { keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';

import { documentPicker } from './documentPicker.js';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../tests/support/createFakeBlobUtil.js').createFakeBlobUtil()
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  types: { images: 'image/*', pdf: 'application/pdf' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const pickRecord = maxBytes => documentPicker.pickFile({ kind: 'record', maxBytes });

beforeEach(() => {
  jest.clearAllMocks();
  BlobUtil.files.clear();
  pick.mockResolvedValue([{ uri: 'content://report', name: 'report.pdf', size: 3 }]);
  keepLocalCopy.mockImplementation(async () => {
    BlobUtil.files.set('/cache/a b/document', 'AQID');
    return [{ status: 'success', localUri: 'file:///cache/a%20b/document' }];
  });
});

test('returns the name and bytes of the picked file', async () => {
  expect(await pickRecord(3)).toEqual({ name: 'report.pdf', bytes: Uint8Array.of(1, 2, 3) });
});

test('offers images and PDFs for a record', async () => {
  await pickRecord(3);

  expect(pick).toHaveBeenCalledWith({ type: ['image/*', 'application/pdf'] });
});

test('removes its local copy', async () => {
  await pickRecord(3);

  expect(BlobUtil.files.size).toBe(0);
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('returns null on %s', async code => {
  pick.mockRejectedValue({ code });

  expect(await pickRecord(3)).toBeNull();
});

test('rejects a file over maxBytes without copying it', async () => {
  await expect(pickRecord(2)).rejects.toMatchObject({ reason: 'file_too_large' });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('measures the copy when the provider reports no size', async () => {
  pick.mockResolvedValue([{ uri: 'content://report', name: 'report.pdf', size: null }]);

  await expect(pickRecord(2)).rejects.toMatchObject({ reason: 'file_too_large' });
  expect(BlobUtil.fs.readFile).not.toHaveBeenCalled();
});

test('rejects with unreadable_file when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  await expect(pickRecord(3)).rejects.toMatchObject({ reason: 'unreadable_file' });
});
