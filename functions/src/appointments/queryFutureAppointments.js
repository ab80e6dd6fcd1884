import { ACTIVE_STATUSES } from '@kushal/domain/appointments/appointmentRules.js';

/** Queries the active appointments of `{ doctorId }` or `{ userId }` that have not started. */
export const queryFutureAppointments = (participant, { firestore, clock }) => {
  const [[fieldName, id]] = Object.entries(participant);
  return firestore
    .collection('appointments')
    .where(fieldName, '==', id)
    .where('status', 'in', ACTIVE_STATUSES)
    .where('start', '>=', clock.now());
};
