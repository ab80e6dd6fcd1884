import { saveDocuments } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';

import { fileExporter } from './fileExporter.js';
import { toFilePath } from './temporaryFiles.js';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../tests/support/createFakeBlobUtil.js').createFakeBlobUtil()
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  saveDocuments: jest.fn(),
}));

const saveFile = () =>
  fileExporter.saveFile({
    name: 'my data.json',
    mime: 'application/json',
    bytes: Uint8Array.of(1, 2, 3),
  });

test('passes the save dialog a file with the bytes', async () => {
  let savedBase64;
  saveDocuments.mockImplementation(async ({ sourceUris }) => {
    savedBase64 = BlobUtil.files.get(toFilePath(sourceUris[0]));
    return [{ error: null }];
  });

  expect(await saveFile()).toBe(true);
  expect(savedBase64).toBe('AQID');
});

test('returns false and leaves no file when the dialog is cancelled', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await saveFile()).toBe(false);
  expect(BlobUtil.files.size).toBe(0);
});

test('rejects with save_failed when the write fails', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No space left' }]);

  await expect(saveFile()).rejects.toMatchObject({ reason: 'save_failed' });
});
