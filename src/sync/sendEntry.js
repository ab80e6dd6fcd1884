import {
  deleteDoc,
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

const resolveFields = fields =>
  Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [
      key,
      value?.isServerTimestamp ? serverTimestamp() : value,
    ])
  );

/** The rules deny a replayed create as an update, so an existing document means success. */
const createOnce = async (reference, fields) => {
  try {
    await setDoc(reference, fields);
  } catch (error) {
    const isDelivered =
      error.code === 'permission-denied' && (await getDocFromServer(reference)).exists();
    if (!isDelivered) throw error;
  }
};

const WRITE_FUNCTIONS = { create: createOnce, set: setDoc, update: updateDoc };

/** Sends one outbox entry. Resolves when the server has it. */
export const sendEntry = async (firestore, { collectionName, documentId, operation, fields }) => {
  const reference = doc(firestore, collectionName, documentId);
  if (operation === 'delete') await deleteDoc(reference);
  else await WRITE_FUNCTIONS[operation](reference, resolveFields(fields));
};
