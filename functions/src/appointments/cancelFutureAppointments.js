import { isActiveAppointment } from '@kushal/domain/appointments/appointmentRules.js';

import { queryFutureAppointments } from './queryFutureAppointments.js';
import { transitionAppointment } from './transitionAppointment.js';

/** Cancels, with notice and without the two-hour limit, a participant's future appointments. */
export const cancelFutureAppointments = async (participant, changedBy, services) => {
  const { docs } = await queryFutureAppointments(participant, services).select().get();
  const getChange = appointment =>
    isActiveAppointment(appointment) ? { status: 'cancelled', changedBy } : null;
  for (const { id } of docs) await transitionAppointment(id, getChange, services);
};
