import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';

import { DomainError } from '@kushal/domain/common/DomainError.js';

import { getDirectory, getFileSize, readBytes, removePath, toFilePath } from './temporaryFiles.js';

const FILE_TYPES = {
  record: [types.images, types.pdf],
  // Android's file providers label some CSV files as plain text or as Excel.
  table: [types.csv, types.xlsx, types.xls, types.plainText],
};

const assertSize = (size, maxBytes) => {
  if (size > maxBytes) throw new DomainError('file_too_large', { maxBytes });
};

const readDocument = async ({ uri, size }, maxBytes) => {
  assertSize(size, maxBytes);
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new DomainError('unreadable_file');

  // keepLocalCopy creates one directory for each call.
  const path = toFilePath(copy.localUri);
  try {
    // A cloud provider may report a null size until the file is downloaded.
    assertSize(await getFileSize(path), maxBytes);
    return await readBytes(path);
  } finally {
    await removePath(getDirectory(path));
  }
};

export const documentPicker = {
  pickFile: async ({ kind, maxBytes }) => {
    try {
      const [document] = await pick({ type: FILE_TYPES[kind] });
      return { name: document.name ?? '', bytes: await readDocument(document, maxBytes) };
    } catch (error) {
      if ([errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(error.code)) return null;
      throw error instanceof DomainError ? error : new DomainError('unreadable_file');
    }
  },
};
