const deleteFile = async (fileId, firestore) => {
  const reference = firestore.doc(`files/${fileId}`);
  const chunkReferences = await reference.collection('chunks').listDocuments();
  const batch = firestore.batch();
  [...chunkReferences, reference].forEach(documentReference => batch.delete(documentReference));
  await batch.commit();
};

/** Deletes each file atomically with its chunks. A missing file is ignored. */
export const deleteFiles = async (fileIds, { firestore }) => {
  await Promise.all(fileIds.map(fileId => deleteFile(fileId, firestore)));
};
