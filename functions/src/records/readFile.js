import { DomainError } from '@kushal/domain/common/DomainError.js';
import { joinChunks } from '@kushal/domain/records/files.js';

import { getDocument, listDocuments } from '../common/documents.js';

/** Returns a file's document. Throws `file_missing` unless `userId` owns the file. */
export const requireOwnFile = async (fileId, userId, { firestore }) => {
  const file = await getDocument(firestore.doc(`files/${fileId}`));
  if (file?.userId !== userId) throw new DomainError('file_missing');
  return file;
};

/** Returns the content of `file`. Throws `file_missing` when its upload is incomplete. */
export const readFileBytes = async (file, { firestore }) => {
  const chunks = await listDocuments(firestore.collection(`files/${file.id}/chunks`));
  return joinChunks(
    chunks.map(({ id, base64 }) => ({ index: Number(id), bytes: Buffer.from(base64, 'base64') })),
    file.byteCount
  );
};
