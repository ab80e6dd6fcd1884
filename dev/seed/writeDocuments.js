import { splitIntoChunks } from '../../functions/src/common/splitIntoChunks.js';

const BATCH_SIZE = 400;

/** Writes `documentsByPath`, an object from each document's path to its fields. */
export const writeDocuments = async (firestore, documentsByPath) => {
  for (const entries of splitIntoChunks(Object.entries(documentsByPath), BATCH_SIZE)) {
    const batch = firestore.batch();
    entries.forEach(([documentPath, fields]) => batch.set(firestore.doc(documentPath), fields));
    await batch.commit();
  }
};
