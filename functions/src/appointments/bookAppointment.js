import { isActiveAppointment } from '@kushal/domain/appointments/appointmentRules.js';
import { buildAppointment } from '@kushal/domain/appointments/buildAppointment.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { removeFreeSlot } from '@kushal/domain/doctors/freeSlots.js';

import { commitWithRetry } from '../common/commitWithRetry.js';
import { readSnapshot } from '../common/documents.js';
import { hashToId } from '../common/hashToId.js';
import { updateDoctor } from '../doctors/updateDoctor.js';
import {
  assertEmergencyAllowed,
  holdSlot,
  readBookingSnapshots,
  requireFreeSlot,
} from './holdSlot.js';
import { notifyDoctor } from './notifyParticipants.js';

/** A hash, because an anonymised appointment's id must not contain the user's id. */
const buildAppointmentId = (userId, idempotencyKey) => hashToId(`${userId}/${idempotencyKey}`);

const getNotificationType = ({ emergency, status }) => {
  if (emergency) return 'emergency_booked';
  return status === 'requested' ? 'requested' : 'booked';
};

/**
 * Books a slot atomically. A repeat with the same `idempotencyKey` returns the first booking, or
 * throws `appointment_changed` when that booking no longer holds the slot.
 */
export const bookAppointment = async ({ caller, data }, services) => {
  const { firestore, clock } = services;
  const { doctorId, start, profileId, reason, idempotencyKey } = data;
  if (doctorId === caller.id) throw new DomainError('own_slot');
  const id = buildAppointmentId(caller.id, idempotencyKey);
  const reference = firestore.doc(`appointments/${id}`);
  const otherReferences = [reference, firestore.doc(`profiles/${profileId}`)];

  const createdAppointment = await commitWithRetry(firestore, async batch => {
    const snapshots = await readBookingSnapshots(
      { userId: caller.id, doctorId, start, otherReferences },
      services
    );
    const [existingAppointment, profile] = snapshots.otherSnapshots.map(readSnapshot);
    if (existingAppointment) {
      if (isActiveAppointment(existingAppointment) && existingAppointment.start === start)
        return null;
      throw new DomainError('appointment_changed');
    }
    if (profile?.userId !== caller.id) throw new DomainError('booking_profile_missing');

    const now = clock.now();
    const { doctor, slot } = requireFreeSlot(snapshots, data, now);
    if (slot.emergency) assertEmergencyAllowed({ doctor, profile, now });
    const patientPhone = caller.phone;
    const appointment = buildAppointment({ doctor, slot, profile, patientPhone, reason, now });

    await holdSlot(batch, snapshots, { ...appointment, id }, services);
    const freeSlots = removeFreeSlot(doctor.freeSlots, start);
    updateDoctor(batch, snapshots.doctorSnapshot, { freeSlots }, services);
    batch.create(reference, appointment);
    return { ...appointment, id };
  });

  if (createdAppointment) {
    await notifyDoctor(createdAppointment, getNotificationType(createdAppointment), services);
  }
  return { appointmentId: id };
};
