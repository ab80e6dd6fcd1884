import { isActiveAppointment } from '@kushal/domain/appointments/appointmentRules.js';
import { buildSlotFields } from '@kushal/domain/appointments/buildAppointment.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { removeFreeSlot } from '@kushal/domain/doctors/freeSlots.js';

import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';
import { readSnapshot, requireOwnDocument } from '../common/documents.js';
import { updateDoctor } from '../doctors/updateDoctor.js';
import { assertPatientCanChange } from './cancelAppointment.js';
import { holdSlot, readBookingSnapshots, requireFreeSlot } from './holdSlot.js';
import { notifyDoctor } from './notifyParticipants.js';
import { releaseSlot } from './releaseSlot.js';

/** Moves an appointment to another ordinary slot of its doctor, who confirms it again. */
export const rescheduleAppointment = async ({ caller, data }, services) => {
  const { firestore, clock } = services;
  const { appointmentId, start } = data;
  const reference = firestore.doc(`appointments/${appointmentId}`);
  const { doctorId } = await requireOwnDocument(reference, caller.id);

  const movedAppointment = await commitWithRetry(firestore, async batch => {
    const now = clock.now();
    // The appointment is read with the slot, so a repeat never finds the slot taken by itself.
    const snapshots = await readBookingSnapshots(
      { userId: caller.id, doctorId, start, otherReferences: [reference] },
      services
    );
    const [snapshot] = snapshots.otherSnapshots;
    const appointment = readSnapshot(snapshot);
    if (isActiveAppointment(appointment) && appointment.start === start) return null;
    assertPatientCanChange(appointment, now);

    const { doctor, slot } = requireFreeSlot(snapshots, data, now);
    if (slot.emergency) throw new DomainError('slot_taken');
    const fields = { ...buildSlotFields({ doctor, slot, now }), changedBy: 'patient' };

    const { doctorSnapshot } = snapshots;
    const freeSlots = await releaseSlot(batch, { doctorSnapshot, appointment }, services);
    await holdSlot(batch, snapshots, { ...appointment, ...fields }, services);
    updateDoctor(batch, doctorSnapshot, { freeSlots: removeFreeSlot(freeSlots, start) }, services);
    updateIfUnchanged(batch, snapshot, fields);
    return { ...appointment, ...fields };
  });

  if (movedAppointment) await notifyDoctor(movedAppointment, 'rescheduled', services);
  return { appointmentId };
};
