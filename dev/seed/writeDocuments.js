const BATCH_SIZE = 400;

/** Writes `documentsByPath`, an object from each document's path to its fields. */
export const writeDocuments = async (firestore, documentsByPath) => {
  const entries = Object.entries(documentsByPath);
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    const batch = firestore.batch();
    entries
      .slice(start, start + BATCH_SIZE)
      .forEach(([documentPath, fields]) => batch.set(firestore.doc(documentPath), fields));
    await batch.commit();
  }
};
