import { isUpcomingAppointment } from '@kushal/domain/appointments/appointmentRules.js';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useWatchUpcomingAppointmentsQuery } from '../../database/appointments/appointmentsApi.js';
import { useNow } from '../../hooks/useNow.js';
import { upcomingAppointmentsReceived } from '../../reducers/appointments.js';
import { selectStoredUpcoming } from '../../selectors/appointments.js';
import { selectHasPainted } from '../../selectors/runtime.js';
import { selectUserId } from '../../selectors/session.js';

/**
 * Follows the signed-in user's upcoming appointments, and drops each as it passes. Until the server
 * answers, it gives the list that the device stored.
 */
export const useUpcomingAppointments = () => {
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const hasPainted = useSelector(selectHasPainted);
  const stored = useSelector(selectStoredUpcoming);
  const now = useNow();
  const result = useWatchUpcomingAppointmentsQuery(undefined, { skip: !userId || !hasPainted });
  const { currentData: liveAppointments, fulfilledTimeStamp: receivedAt } = result;

  useEffect(() => {
    if (liveAppointments) {
      dispatch(upcomingAppointmentsReceived({ appointments: liveAppointments, receivedAt }));
    }
  }, [dispatch, liveAppointments, receivedAt]);

  const appointments = liveAppointments ?? stored?.appointments;
  return {
    ...result,
    currentData: useMemo(
      () => appointments?.filter(appointment => isUpcomingAppointment(appointment, now)),
      [appointments, now]
    ),
    fulfilledTimeStamp: receivedAt ?? stored?.receivedAt,
  };
};
