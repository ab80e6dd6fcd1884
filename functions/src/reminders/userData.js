import { deleteDocuments, listDocuments, queryOwnDocuments } from '../common/documents.js';

export const exportUserData = async (userId, { firestore }) => ({
  reminders: await listDocuments(queryOwnDocuments(firestore, 'reminders', userId)),
  doseLogs: await listDocuments(queryOwnDocuments(firestore, 'doseLogs', userId)),
});

export const deleteUserData = async (userId, { firestore }) => {
  await deleteDocuments(queryOwnDocuments(firestore, 'reminders', userId));
  await deleteDocuments(queryOwnDocuments(firestore, 'doseLogs', userId));
};
