import { DomainError } from '@kushal/domain/common/DomainError.js';

import { splitIntoChunks } from './splitIntoChunks.js';

const BATCH_SIZE = 200;

/** Returns a snapshot's fields with its id, or null when the document does not exist. */
export const readSnapshot = snapshot =>
  snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;

export const getDocument = async reference => readSnapshot(await reference.get());

export const listDocuments = async query => (await query.get()).docs.map(readSnapshot);

/** Returns the snapshot at `reference`. Throws `not_found` when the document does not exist. */
export const requireSnapshot = async reference => {
  const snapshot = await reference.get();
  if (!snapshot.exists) throw new DomainError('not_found');
  return snapshot;
};

export const requireDocument = async reference => readSnapshot(await requireSnapshot(reference));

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
  const { docs } = await query.get();
  for (const snapshots of splitIntoChunks(docs, BATCH_SIZE)) {
    const batch = query.firestore.batch();
    snapshots.forEach(snapshot => addWrite(batch, snapshot));
    await batch.commit();
  }
};

export const deleteDocuments = query =>
  writeEachDocument(query.select(), (batch, snapshot) => batch.delete(snapshot.ref));
