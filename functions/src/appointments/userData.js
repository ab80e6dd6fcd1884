import {
  getDocument,
  listDocuments,
  queryOwnDocuments,
  writeEachDocument,
} from '../common/documents.js';
import { cancelFutureAppointments } from './cancelFutureAppointments.js';

const ANONYMOUS_PATIENT_FIELDS = {
  userId: null,
  profileId: null,
  patient: null,
  patientPhone: null,
  reason: '',
  statusReason: null,
};

const listReviews = async (appointments, { firestore }) => {
  const reviews = await Promise.all(
    appointments
      .filter(({ reviewId }) => reviewId)
      .map(({ reviewId }) => getDocument(firestore.doc(`reviews/${reviewId}`)))
  );
  return reviews.filter(Boolean);
};

export const exportUserData = async (userId, services) => {
  const appointments = await listDocuments(
    queryOwnDocuments(services.firestore, 'appointments', userId)
  );
  return { appointments, reviews: await listReviews(appointments, services) };
};

/** Cancels the patient's future appointments and anonymises all. A review keeps only its stars. */
export const deleteUserData = async (userId, services) => {
  const { firestore } = services;
  await cancelFutureAppointments({ userId }, 'patient', services);
  const { reviews } = await exportUserData(userId, services);
  await Promise.all(reviews.map(({ id }) => firestore.doc(`reviews/${id}`).update({ text: '' })));
  await writeEachDocument(queryOwnDocuments(firestore, 'appointments', userId), (batch, { ref }) =>
    batch.update(ref, ANONYMOUS_PATIENT_FIELDS)
  );
};
