import { splitFileIntoChunks } from '@kushal/domain/records/files.js';

/**
 * Writes a file and its chunks. `kind` decides who reads it: upload and record follow the record
 * `recordId`; order and application are read by the owner and operators.
 */
export const storeFile = async (
  { id, userId, bytes, mime, kind = 'upload', recordId = null },
  { firestore, clock }
) => {
  const reference = firestore.doc(`files/${id}`);
  const pendingSince = new Date(clock.now());
  await reference.create({ userId, recordId, kind, mime, byteCount: bytes.length, pendingSince });
  // A request holds at most 10 MiB, so the chunks cannot share a batch.
  await Promise.all(
    splitFileIntoChunks(bytes).map((chunk, index) =>
      reference
        .collection('chunks')
        .doc(String(index))
        .create({ base64: Buffer.from(chunk).toString('base64') })
    )
  );
  await reference.update({ pendingSince: null });
};
