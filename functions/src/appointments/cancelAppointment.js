import {
  canCancelAppointment,
  isActiveAppointment,
} from '@kushal/domain/appointments/appointmentRules.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';

import { transitionAppointment } from './transitionAppointment.js';

/** Throws unless the patient can still cancel or move `appointment`. */
export const assertPatientCanChange = (appointment, now) => {
  if (!isActiveAppointment(appointment)) throw new DomainError('appointment_changed');
  if (!canCancelAppointment(appointment, now)) throw new DomainError('cancellation_too_late');
};

export const cancelAppointment = ({ caller, data }, services) =>
  transitionAppointment(
    data.appointmentId,
    appointment => {
      if (appointment.userId !== caller.id) throw new DomainError('not_found');
      if (appointment.status === 'cancelled') return null;
      assertPatientCanChange(appointment, services.clock.now());
      return { status: 'cancelled', changedBy: 'patient' };
    },
    services
  );
