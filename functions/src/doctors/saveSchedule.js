import { DomainError } from '@kushal/domain/common/DomainError.js';
import {
  findScheduleError,
  isWithinSchedule,
  removeExpiredExceptions,
} from '@kushal/domain/doctors/schedule.js';

import { notifyStatusChanges } from '../appointments/notifyParticipants.js';
import { queryFutureAppointments } from '../appointments/queryFutureAppointments.js';
import { addStatusChange } from '../appointments/transitionAppointment.js';
import { commitWithRetry } from '../common/commitWithRetry.js';
import { getSchedule, syncAllSlots } from './syncSlots.js';
import { updateDoctor } from './updateDoctor.js';

const summarizeAppointment = snapshot => ({
  id: snapshot.id,
  start: snapshot.get('start'),
  patientName: snapshot.get('patient.name'),
});

/**
 * Replaces the caller's template and exceptions. When that leaves bookings outside working hours,
 * it throws `appointments_affected` with them, until each is listed as kept or cancelled.
 */
export const saveSchedule = async ({ caller, data }, services) => {
  const { firestore, clock } = services;
  const { template, keptAppointmentIds = [], cancelledAppointmentIds = [] } = data;
  const schedule = { template, exceptions: removeExpiredExceptions(data.exceptions, clock.now()) };

  const cancelledAppointments = await commitWithRetry(firestore, async batch => {
    const doctorSnapshot = await firestore.doc(`doctors/${caller.id}`).get();
    const scheduleError = findScheduleError(schedule, doctorSnapshot.get('specialization'));
    if (scheduleError) throw new DomainError(scheduleError);

    const [previousSchedule, { docs }] = await Promise.all([
      getSchedule(caller.id, services),
      queryFutureAppointments({ doctorId: caller.id }, services).get(),
    ]);
    const affectedSnapshots = docs.filter(
      snapshot =>
        isWithinSchedule(snapshot.data(), previousSchedule) &&
        !isWithinSchedule(snapshot.data(), schedule)
    );
    const answeredIds = [...keptAppointmentIds, ...cancelledAppointmentIds];
    if (affectedSnapshots.some(({ id }) => !answeredIds.includes(id))) {
      const appointments = affectedSnapshots.map(summarizeAppointment);
      throw new DomainError('appointments_affected', { appointments });
    }

    const change = { status: 'cancelled', changedBy: 'doctor' };
    const appointments = affectedSnapshots
      .filter(({ id }) => cancelledAppointmentIds.includes(id))
      .map(snapshot => addStatusChange(batch, snapshot, change, services));
    const releasedSlotIds = appointments.map(({ slotId }) => slotId);
    const slotFields = await syncAllSlots(
      batch,
      { doctorSnapshot, schedule, releasedSlotIds },
      services
    );
    updateDoctor(batch, doctorSnapshot, slotFields, services);
    batch.set(firestore.doc(`slotTemplates/${caller.id}`), { ...schedule, userId: caller.id });
    return appointments;
  });

  await notifyStatusChanges(cancelledAppointments, services);
  return { cancelledCount: cancelledAppointments.length };
};
