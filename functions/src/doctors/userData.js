import { notifyStatusChanges } from '../appointments/notifyParticipants.js';
import { commitWithRetry } from '../common/commitWithRetry.js';
import { deleteDocuments, getDocument, writeEachDocument } from '../common/documents.js';
import { unpublishDoctor } from './unpublishDoctor.js';

/** Each of these holds at most one document of a user, with the user's id. */
const COLLECTION_NAMES = ['doctors', 'doctorApplications', 'slotTemplates'];

const ANONYMOUS_DOCTOR_FIELDS = {
  doctorId: null,
  doctorName: null,
  slotId: null,
  clinic: null,
  statusReason: null,
};

export const exportUserData = async (userId, { firestore }) => {
  const entries = await Promise.all(
    COLLECTION_NAMES.map(async name => {
      const document = await getDocument(firestore.doc(`${name}/${userId}`));
      return [name, document ? [document] : []];
    })
  );
  return Object.fromEntries(entries);
};

/**
 * Removes a doctor's listing, slots and reviews, cancels future appointments with notice, and
 * anonymises the doctor in the patients' appointments. The `doctors` document goes last, so that
 * an interrupted deletion can run again.
 */
export const deleteUserData = async (userId, services) => {
  const { firestore } = services;
  const cancelledAppointments = await commitWithRetry(firestore, async batch => {
    const doctorSnapshot = await firestore.doc(`doctors/${userId}`).get();
    return doctorSnapshot.exists ? unpublishDoctor(batch, doctorSnapshot, services) : null;
  });
  if (!cancelledAppointments) return;
  await notifyStatusChanges(cancelledAppointments, services);

  const queryByDoctor = name => firestore.collection(name).where('doctorId', '==', userId);
  await deleteDocuments(queryByDoctor('reviews'));
  await writeEachDocument(queryByDoctor('appointments').select(), (batch, { ref }) =>
    batch.update(ref, ANONYMOUS_DOCTOR_FIELDS)
  );
  const batch = firestore.batch();
  COLLECTION_NAMES.forEach(name => batch.delete(firestore.doc(`${name}/${userId}`)));
  await batch.commit();
};
