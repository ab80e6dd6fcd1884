import {
  isRequestExpired,
  listDoctorTransitions,
} from '@kushal/domain/appointments/appointmentRules.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';

import { transitionAppointment } from './transitionAppointment.js';

const getRefusalReason = (appointment, status, now) => {
  if (isRequestExpired(appointment, now)) return 'request_expired';
  const isOutcome = ['completed', 'no_show'].includes(status);
  return isOutcome && appointment.status === 'confirmed' ? 'not_started' : 'appointment_changed';
};

/**
 * The doctor's transitions. `start` is the time that the doctor saw, so that an answer never
 * applies to an appointment which the patient has moved since.
 */
export const setAppointmentStatus = ({ caller, data }, services) => {
  const { appointmentId, start, status } = data;
  const statusReason = data.reason?.trim() || null;
  if (status === 'cancelled' && !statusReason)
    throw new DomainError('cancellation_reason_required');

  return transitionAppointment(
    appointmentId,
    appointment => {
      const now = services.clock.now();
      if (appointment.doctorId !== caller.id) throw new DomainError('not_found');
      if (appointment.start !== start) throw new DomainError('appointment_changed');
      if (appointment.status === status) return null;
      if (!listDoctorTransitions(appointment, now).includes(status)) {
        throw new DomainError(getRefusalReason(appointment, status, now));
      }
      return { status, changedBy: 'doctor', statusReason };
    },
    services
  );
};
