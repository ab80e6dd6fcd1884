import { buildThreadId, getSide } from '@kushal/domain/chat/threads.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';

export const getThreadReference = (participants, { firestore }) =>
  firestore.doc(`chatThreads/${buildThreadId(participants)}`);

export const queryMessages = ({ patientUserId, doctorId }, { firestore }) =>
  firestore
    .collection('messages')
    .where('patientUserId', '==', patientUserId)
    .where('doctorId', '==', doctorId);

export const queryUnreadMessages = (participants, senderId, services) =>
  queryMessages(participants, services)
    .where('senderId', '==', senderId)
    .where('readAt', '==', null);

/** Returns the caller's side. Throws `not_found` for an outsider or a doctor who is not verified. */
export const requireSide = (participants, caller) => {
  const side = getSide(participants, caller.id);
  if (!side || (side === 'doctor' && caller.role !== 'doctor')) throw new DomainError('not_found');
  return side;
};
