/** The rules repeat this limit. */
export const MAX_MESSAGE_LENGTH = 2000;

/** How many of the other side's latest messages a report shows to the operators. */
export const REPORTED_MESSAGE_COUNT = 5;

/** Derived from the participants, so that a first message can be queued offline. */
export const buildThreadId = ({ patientUserId, doctorId }) => `${patientUserId}_${doctorId}`;

/** Returns 'patient' or 'doctor', or null when `userId` is not a participant. */
export const getSide = ({ patientUserId, doctorId }, userId) => {
  if (userId === patientUserId) return 'patient';
  return userId === doctorId ? 'doctor' : null;
};

export const getOtherSide = side => (side === 'patient' ? 'doctor' : 'patient');

export const getParticipantId = ({ patientUserId, doctorId }, side) =>
  side === 'patient' ? patientUserId : doctorId;

/**
 * Returns a `messages` document without `sentAt`, which the server stamps. `appointmentId` lets a
 * doctor write first.
 */
export const buildMessage = ({
  patientUserId,
  doctorId,
  senderId,
  body,
  recordId = null,
  appointmentId = null,
}) => ({
  threadId: buildThreadId({ patientUserId, doctorId }),
  patientUserId,
  doctorId,
  senderId,
  body,
  recordId,
  appointmentId,
  readAt: null,
});
