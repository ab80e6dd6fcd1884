import { randomUUID } from 'node:crypto';

import { DomainError } from '@kushal/domain/common/DomainError.js';
import { MAX_UPLOAD_BYTES } from '@kushal/domain/records/files.js';

import { readFileBytes, requireOwnFile } from './readFile.js';
import { storeFile } from './storeFile.js';

/**
 * Copies complete files of `sourceUserId` to server-written files of `userId`, and returns their
 * ids in order. `kind` is order, application or record; a record's copy also needs `recordId`.
 * The copies are written at once, so a caller whose commit fails passes them to `deleteFiles`.
 */
export const copyFiles = async ({ fileIds, sourceUserId, userId, kind, recordId }, services) => {
  const files = await Promise.all(fileIds.map(id => requireOwnFile(id, sourceUserId, services)));
  const totalByteCount = files.reduce((total, file) => total + file.byteCount, 0);
  if (totalByteCount > MAX_UPLOAD_BYTES) throw new DomainError('file_too_large');

  // Every source is read before the first write, so a refusal leaves no copy.
  const contents = await Promise.all(files.map(file => readFileBytes(file, services)));
  return Promise.all(
    files.map(async ({ mime }, index) => {
      const id = randomUUID();
      await storeFile({ id, userId, bytes: contents[index], mime, kind, recordId }, services);
      return id;
    })
  );
};
