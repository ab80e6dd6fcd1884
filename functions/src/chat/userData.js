import { deleteDocuments, listDocuments } from '../common/documents.js';

const PARTICIPANT_FIELDS = ['patientUserId', 'doctorId'];

const queryEachField = (collection, fields, userId) =>
  fields.map(field => collection.where(field, '==', userId));

/** A doctor's export holds only their own messages: a patient's words are the patient's data. */
export const exportUserData = async (userId, { firestore }) => {
  const messages = firestore.collection('messages');
  const [patientMessages, doctorMessages, chatThreads, reports] = await Promise.all([
    listDocuments(messages.where('patientUserId', '==', userId)),
    listDocuments(messages.where('doctorId', '==', userId).where('senderId', '==', userId)),
    listDocuments(firestore.collection('chatThreads').where('patientUserId', '==', userId)),
    listDocuments(firestore.collection('abuseReports').where('reporterId', '==', userId)),
  ]);
  return {
    chatThreads,
    messages: [...patientMessages, ...doctorMessages]
      .map(message => ({ ...message, sentAt: message.sentAt.toMillis() }))
      .sort((first, second) => first.sentAt - second.sentAt),
    abuseReports: reports.map(({ kind, reason, status, createdAt }) => ({
      kind,
      reason,
      status,
      createdAt,
    })),
  };
};

/** Deletes the user's chats for both sides, and every report by or about the user. */
export const deleteUserData = async (userId, { firestore }) => {
  const queries = [
    ...queryEachField(
      firestore.collection('abuseReports'),
      ['reporterId', 'reportedUserId'],
      userId
    ),
    ...queryEachField(firestore.collection('messages'), PARTICIPANT_FIELDS, userId),
    ...queryEachField(firestore.collection('chatThreads'), PARTICIPANT_FIELDS, userId),
  ];
  // In order: a trigger that runs meanwhile finds no message, so it cannot recreate a thread.
  for (const query of queries) await deleteDocuments(query);
};
