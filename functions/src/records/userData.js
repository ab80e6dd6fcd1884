import { deleteDocuments, listDocuments, queryOwnDocuments } from '../common/documents.js';
import { processConcurrently } from '../common/processConcurrently.js';
import { deleteFiles } from './deleteFiles.js';

/** Files are listed without their content, which can exceed a response's size limit. */
export const exportUserData = async (userId, { firestore }) => {
  const listOwnDocuments = name => listDocuments(queryOwnDocuments(firestore, name, userId));
  const [records, recordShares, files] = await Promise.all(
    ['records', 'recordShares', 'files'].map(listOwnDocuments)
  );
  return {
    records: records.map(({ searchKeys, ...record }) => record),
    recordShares,
    files: files.map(({ pendingSince, ...file }) => file),
  };
};

/** A pharmacy must retain an order's prescription, so that copy only loses its owner. */
export const deleteUserData = async (userId, services) => {
  const { firestore } = services;
  await deleteDocuments(queryOwnDocuments(firestore, 'recordShares', userId));
  await deleteDocuments(firestore.collection('recordShares').where('doctorId', '==', userId));
  await deleteDocuments(queryOwnDocuments(firestore, 'records', userId));

  const files = await listDocuments(queryOwnDocuments(firestore, 'files', userId));
  await processConcurrently(files, ({ id, kind }) =>
    kind === 'order'
      ? firestore.doc(`files/${id}`).update({ userId: null })
      : deleteFiles([id], services)
  );
};
