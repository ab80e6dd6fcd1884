import { isUpcomingAppointment } from '@kushal/domain/appointments/appointmentRules.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useWatchUpcomingAppointmentsQuery } from '../../database/appointments/appointmentsApi.js';
import { useNow } from '../../hooks/useNow.js';
import { selectAuthenticatedUserId } from '../../selectors/session.js';

/** Follows the signed-in user's upcoming appointments, and drops each as it passes. */
export const useUpcomingAppointments = () => {
  const userId = useSelector(selectAuthenticatedUserId);
  const now = useNow();
  const result = useWatchUpcomingAppointmentsQuery(undefined, { skip: !userId });
  const appointments = useMemo(
    () => result.currentData?.filter(appointment => isUpcomingAppointment(appointment, now)),
    [result.currentData, now]
  );
  return { ...result, currentData: appointments };
};
