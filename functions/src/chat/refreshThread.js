import { buildSelfProfileId, copyPatient } from '@kushal/domain/account/profiles.js';
import { getSide } from '@kushal/domain/chat/threads.js';

import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';
import { getDocument, listDocuments } from '../common/documents.js';
import { getThreadReference, queryMessages, queryUnreadMessages } from './threads.js';

const PREVIEW_LENGTH = 120;

const countUnreadMessages = async (participants, senderId, services) =>
  (await queryUnreadMessages(participants, senderId, services).count().get()).data().count;

/** Returns null when the thread has no message, or a participant has deleted their account. */
const buildSummary = async (participants, services) => {
  const { patientUserId, doctorId } = participants;
  const [profile, doctor, [lastMessage], patientUnreadCount, doctorUnreadCount] = await Promise.all(
    [
      getDocument(services.firestore.doc(`profiles/${buildSelfProfileId(patientUserId)}`)),
      getDocument(services.firestore.doc(`doctors/${doctorId}`)),
      listDocuments(queryMessages(participants, services).orderBy('sentAt', 'desc').limit(1)),
      countUnreadMessages(participants, doctorId, services),
      countUnreadMessages(participants, patientUserId, services),
    ]
  );
  if (!profile || !doctor || !lastMessage) return null;

  return {
    patientUserId,
    doctorId,
    patient: copyPatient(profile),
    doctorName: doctor.name,
    lastMessage: {
      side: getSide(participants, lastMessage.senderId),
      preview: [...lastMessage.body].slice(0, PREVIEW_LENGTH).join(''),
      hasRecord: lastMessage.recordId !== null,
    },
    lastMessageAt: lastMessage.sentAt.toMillis(),
    unreadCounts: { patient: patientUnreadCount, doctor: doctorUnreadCount },
  };
};

/**
 * Creates or updates a thread from its messages, and returns it or null. It counts instead of
 * incrementing, so a repeated or reordered event gives the same thread.
 */
export const refreshThread = (participants, services) =>
  commitWithRetry(services.firestore, async batch => {
    const snapshot = await getThreadReference(participants, services).get();
    const summary = await buildSummary(participants, services);
    if (!summary) return null;

    // Firestore skips an update that changes nothing, and a concurrent refresh would then overwrite
    // it with older counts. `revision` makes every update a change.
    const fields = { ...summary, revision: (snapshot.get('revision') ?? 0) + 1 };
    if (snapshot.exists) updateIfUnchanged(batch, snapshot, fields);
    else batch.create(snapshot.ref, { ...fields, blockedBy: { patient: false, doctor: false } });
    return summary;
  });
