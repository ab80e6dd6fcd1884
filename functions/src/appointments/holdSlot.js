import {
  findBookingConflict,
  isChildProfile,
} from '@kushal/domain/appointments/appointmentRules.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { buildSlotId, isBeforeBookingCutoff } from '@kushal/domain/doctors/freeSlots.js';
import { FieldValue } from 'firebase-admin/firestore';

import { updateIfUnchanged } from '../common/commitWithRetry.js';
import { listDocuments, readSnapshot } from '../common/documents.js';
import { queryFutureAppointments } from './queryFutureAppointments.js';

/** Reads the documents of a booking at one point in time, followed by `otherReferences`. */
export const readBookingSnapshots = async (
  { userId, doctorId, start, otherReferences = [] },
  { firestore }
) => {
  const [userSnapshot, doctorSnapshot, slotSnapshot, ...otherSnapshots] = await firestore.getAll(
    firestore.doc(`users/${userId}`),
    firestore.doc(`doctors/${doctorId}`),
    firestore.doc(`slots/${buildSlotId(doctorId, start)}`),
    ...otherReferences
  );
  return { userSnapshot, doctorSnapshot, slotSnapshot, otherSnapshots };
};

/** Returns `{ doctor, slot }` when the slot that the patient chose can be booked at `now`. */
export const requireFreeSlot = ({ doctorSnapshot, slotSnapshot }, { start, mode }, now) => {
  const doctor = readSnapshot(doctorSnapshot);
  const slot = readSnapshot(slotSnapshot);
  if (doctor?.verification !== 'verified') throw new DomainError('doctor_unavailable');
  if (!isBeforeBookingCutoff({ start, emergency: slot?.emergency }, now)) {
    throw new DomainError('slot_expired');
  }
  if (!slot || slot.booked || slot.mode !== mode) throw new DomainError('slot_taken');
  return { doctor, slot };
};

export const assertEmergencyAllowed = ({ doctor, profile, now }) => {
  if (!doctor.pediatricEmergency) throw new DomainError('doctor_off_call');
  if (!isChildProfile(profile, now)) throw new DomainError('child_profile_required');
};

/**
 * Checks the account's limits for `booking`, and adds the write that marks its slot as booked. The
 * write to the user serialises the account's bookings, so concurrent ones cannot exceed a limit.
 */
export const holdSlot = async (batch, { userSnapshot, slotSnapshot }, booking, services) => {
  const appointments = await listDocuments(
    queryFutureAppointments({ userId: userSnapshot.id }, services)
  );
  const otherAppointments = appointments.filter(({ id }) => id !== booking.id);
  const conflict = findBookingConflict(booking, otherAppointments);
  if (conflict) throw new DomainError(conflict);

  updateIfUnchanged(batch, userSnapshot, { bookingCount: FieldValue.increment(1) });
  batch.set(slotSnapshot.ref, { ...slotSnapshot.data(), booked: true });
};
