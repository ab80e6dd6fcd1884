import { isActiveAppointment } from '@kushal/domain/appointments/appointmentRules.js';

import {
  getDocument,
  listDocuments,
  queryOwnDocuments,
  writeEachDocument,
} from '../common/documents.js';
import { queryFutureAppointments } from './queryFutureAppointments.js';
import { transitionAppointment } from './transitionAppointment.js';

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

/** The two-hour limit does not apply. */
const cancelFutureAppointments = async (userId, services) => {
  const { docs } = await queryFutureAppointments({ userId }, services).select().get();
  const getChange = appointment =>
    isActiveAppointment(appointment) ? { status: 'cancelled', changedBy: 'patient' } : null;
  for (const { id } of docs) await transitionAppointment(id, getChange, services);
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
  await cancelFutureAppointments(userId, services);
  const { reviews } = await exportUserData(userId, services);
  await Promise.all(reviews.map(({ id }) => firestore.doc(`reviews/${id}`).update({ text: '' })));
  await writeEachDocument(queryOwnDocuments(firestore, 'appointments', userId), (batch, { ref }) =>
    batch.update(ref, ANONYMOUS_PATIENT_FIELDS)
  );
};
