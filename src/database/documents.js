import { DomainError } from '@kushal/domain/common/DomainError.js';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';

const toPlainValue = value => value?.toMillis?.() ?? value;

/** Returns a snapshot's fields with its id and with Timestamps as epoch milliseconds, or null. */
export const readSnapshot = snapshot => {
  if (!snapshot.exists()) return null;
  const entries = Object.entries(snapshot.data({ serverTimestamps: 'estimate' }));
  const fields = Object.fromEntries(entries.map(([key, value]) => [key, toPlainValue(value)]));
  return { ...fields, id: snapshot.id };
};

// Reads name the server as their source: from its cache, Firestore reports "no documents" offline.

export const fetchDocument = async (firestore, collectionName, id) =>
  readSnapshot(await getDocFromServer(doc(firestore, collectionName, id)));

export const fetchDocuments = async documentQuery =>
  (await getDocsFromServer(documentQuery)).docs.map(readSnapshot);

/** Like `fetchDocument`, but throws `not_found` for a missing document. */
export const fetchRequiredDocument = async (firestore, collectionName, id) => {
  const document = await fetchDocument(firestore, collectionName, id);
  if (!document) throw new DomainError('not_found');
  return document;
};

export const queryOwnDocuments = ({ firestore, userId }, collectionName, ...constraints) =>
  query(collection(firestore, collectionName), where('userId', '==', userId), ...constraints);
