import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';
import { readSnapshot, requireSnapshot } from '../common/documents.js';
import { updateDoctor } from '../doctors/updateDoctor.js';
import { notifyStatusChanges } from './notifyParticipants.js';
import { releaseSlot } from './releaseSlot.js';

const RELEASING_STATUSES = ['declined', 'cancelled'];

/** Adds a status change. `changedBy` is patient, doctor or system. Returns the new appointment. */
export const addStatusChange = (batch, snapshot, change, { clock }) => {
  const { status, changedBy, statusReason = null } = change;
  const statusTimes = { ...snapshot.get('statusTimes'), [status]: clock.now() };
  const fields = { status, changedBy, statusReason, statusTimes };
  updateIfUnchanged(batch, snapshot, fields);
  return { ...readSnapshot(snapshot), ...fields };
};

/**
 * Applies the change that `getChange(appointment)` returns, releases the slot after a decline or a
 * cancellation, and notifies the other side. `getChange` runs again after a concurrent write, and
 * returns null to change nothing.
 */
export const transitionAppointment = async (appointmentId, getChange, services) => {
  const { firestore } = services;
  const changedAppointment = await commitWithRetry(firestore, async batch => {
    const snapshot = await requireSnapshot(firestore.doc(`appointments/${appointmentId}`));
    const change = getChange(snapshot.data());
    if (!change) return null;

    const appointment = addStatusChange(batch, snapshot, change, services);
    if (RELEASING_STATUSES.includes(change.status)) {
      const doctorSnapshot = await firestore.doc(`doctors/${appointment.doctorId}`).get();
      if (doctorSnapshot.get('verification') === 'verified') {
        const freeSlots = await releaseSlot(batch, { doctorSnapshot, appointment }, services);
        updateDoctor(batch, doctorSnapshot, { freeSlots }, services);
      }
    }
    return appointment;
  });

  if (changedAppointment) await notifyStatusChanges([changedAppointment], services);
  return {};
};
