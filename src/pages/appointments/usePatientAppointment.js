import { useSelector } from 'react-redux';

import { useWatchAppointmentQuery } from '../../database/appointments/appointmentsApi.js';
import { selectStoredUpcoming } from '../../selectors/appointments.js';

/** Follows an appointment. Until the server answers, it gives the stored copy of an upcoming one. */
export const usePatientAppointment = appointmentId => {
  const result = useWatchAppointmentQuery(appointmentId);
  const stored = useSelector(selectStoredUpcoming);
  if (result.currentData !== undefined || !stored) return result;

  const currentData = stored.appointments.find(({ id }) => id === appointmentId);
  return { ...result, currentData, fulfilledTimeStamp: stored.receivedAt };
};
