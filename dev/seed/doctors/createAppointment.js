import { randomUUID } from 'node:crypto';

import { buildAppointment } from '@kushal/domain/appointments/buildAppointment.js';
import { DAY_MS, HOUR_MS } from '@kushal/domain/common/time.js';

import { commitWithRetry } from '../../../functions/src/common/commitWithRetry.js';
import { getDocument } from '../../../functions/src/common/documents.js';
import { getSchedule, syncAllSlots } from '../../../functions/src/doctors/syncSlots.js';
import { updateDoctor } from '../../../functions/src/doctors/updateDoctor.js';

const holdSlot = async ({ slotId, doctorId, start, durationMin, mode, emergency }, services) => {
  const { firestore } = services;
  const slot = { doctorId, start, durationMin, mode, emergency, booked: true };
  await firestore.doc(`slots/${slotId}`).set({ ...slot, expireAt: new Date(start + DAY_MS) });
  await commitWithRetry(firestore, async batch => {
    const doctorSnapshot = await firestore.doc(`doctors/${doctorId}`).get();
    const schedule = await getSchedule(doctorId, services);
    const slotFields = await syncAllSlots(batch, { doctorSnapshot, schedule }, services);
    updateDoctor(batch, doctorSnapshot, slotFields, services);
  });
};

/**
 * Writes an appointment at any `start` and in any `status`, without the booking rules, and
 * returns it. Other fields go into the document.
 */
export const createAppointment = async (
  {
    id = randomUUID(),
    doctorId,
    profileId,
    start,
    status = 'confirmed',
    mode = 'clinic',
    durationMin = 20,
    emergency = false,
    reason = '',
    ...fields
  },
  services
) => {
  const { firestore, clock } = services;
  const [doctor, profile] = await Promise.all([
    getDocument(firestore.doc(`doctors/${doctorId}`)),
    getDocument(firestore.doc(`profiles/${profileId}`)),
  ]);
  const { phone: patientPhone } = await getDocument(firestore.doc(`users/${profile.userId}`));
  const createdAt = Math.min(clock.now() - 3 * HOUR_MS, start - DAY_MS);
  const slot = { start, durationMin, mode, emergency };
  const isClosed = ['completed', 'no_show'].includes(status);
  const appointment = {
    ...buildAppointment({ doctor, slot, profile, patientPhone, reason, now: createdAt }),
    status,
    statusTimes: {
      requested: createdAt,
      ...(status !== 'requested' && { [isClosed ? 'confirmed' : status]: createdAt + HOUR_MS }),
      ...(isClosed && { [status]: start + HOUR_MS / 2 }),
    },
    changedBy: status === 'requested' ? 'patient' : 'doctor',
    ...fields,
  };
  await firestore.doc(`appointments/${id}`).set(appointment);
  if (['requested', 'confirmed'].includes(status) && start > clock.now()) {
    await holdSlot(appointment, services);
  }
  return { ...appointment, id };
};
