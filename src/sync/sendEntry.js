import { deleteDoc, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { createOnce } from '../database/createOnce.js';

const resolveFields = fields =>
  Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [
      key,
      value?.isServerTimestamp ? serverTimestamp() : value,
    ])
  );

const WRITE_FUNCTIONS = { create: createOnce, set: setDoc, update: updateDoc };

/** Sends one outbox entry. Resolves when the server has it. */
export const sendEntry = async (firestore, { collectionName, documentId, operation, fields }) => {
  const reference = doc(firestore, collectionName, documentId);
  if (operation === 'delete') await deleteDoc(reference);
  else await WRITE_FUNCTIONS[operation](reference, resolveFields(fields));
};
