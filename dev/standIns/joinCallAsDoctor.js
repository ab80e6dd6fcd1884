import { buildSignalId } from '@kushal/domain/video/room.js';

const waitForDocument = reference =>
  new Promise((resolve, reject) => {
    const unsubscribe = reference.onSnapshot(snapshot => {
      if (!snapshot.exists) return;
      unsubscribe();
      resolve(snapshot.data());
    }, reject);
  });

/** Stands in for the doctor's phone: once the patient has joined, it publishes an offer to them. */
export const joinCallAsDoctor = async ({ id, userId, doctorId }, { firestore }) => {
  const getReference = ownerId => firestore.doc(`callSignals/${buildSignalId(id, ownerId)}`);
  const patientSignal = await waitForDocument(getReference(userId));
  await getReference(doctorId).set({
    ...patientSignal,
    userId: doctorId,
    sessionId: 'doctor-session',
    peerSessionId: patientSignal.sessionId,
    sdp: 'offer-sdp',
  });
};
