import { errorCodes, saveDocuments } from '@react-native-documents/picker';

import { DomainError } from '@kushal/domain/common/DomainError.js';

import { toFileUri, withTemporaryFile } from './temporaryFiles.js';

export const fileExporter = {
  saveFile: async ({ name, mime, bytes }) => {
    let result;
    try {
      [result] = await withTemporaryFile(name, bytes, path =>
        saveDocuments({ sourceUris: [toFileUri(path)], fileName: name, mimeType: mime, copy: true })
      );
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return false;
      throw new DomainError('save_failed');
    }
    if (result.error) throw new DomainError('save_failed');
    return true;
  },
};
