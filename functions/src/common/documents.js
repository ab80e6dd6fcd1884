import { DomainError } from '@kushal/domain/common/DomainError.js';

/** Returns a snapshot's fields with its id, or null when the document does not exist. */
export const readSnapshot = snapshot =>
  snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;

export const getDocument = async reference => readSnapshot(await reference.get());

export const listDocuments = async query => (await query.get()).docs.map(readSnapshot);

/** Returns the document at `reference`. Throws `not_found` when it does not exist. */
export const requireDocument = async reference => {
  const document = await getDocument(reference);
  if (!document) throw new DomainError('not_found');
  return document;
};

/** Returns the document at `reference`. Throws `not_found` unless `userId` owns it. */
export const requireOwnDocument = async (reference, userId) => {
  const document = await requireDocument(reference);
  if (document.userId !== userId) throw new DomainError('not_found');
  return document;
};

export const queryOwnDocuments = (firestore, collectionName, userId) =>
  firestore.collection(collectionName).where('userId', '==', userId);

/** Calls `addWrite(batch, snapshot)` for every match of `query`, and commits in batches. */
export const writeEachDocument = async (query, addWrite) => {
  const BATCH_SIZE = 200;
  const { docs } = await query.get();
  for (let start = 0; start < docs.length; start += BATCH_SIZE) {
    const batch = query.firestore.batch();
    docs.slice(start, start + BATCH_SIZE).forEach(snapshot => addWrite(batch, snapshot));
    await batch.commit();
  }
};

export const deleteDocuments = query =>
  writeEachDocument(query.select(), (batch, snapshot) => batch.delete(snapshot.ref));
