import { copyClinic } from '@kushal/domain/appointments/buildAppointment.js';

import { notifyPatient } from '../appointments/notifyParticipants.js';
import { queryFutureAppointments } from '../appointments/queryFutureAppointments.js';
import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';
import { readSnapshot } from '../common/documents.js';
import { assertClinicInRegion } from './assertClinicInRegion.js';
import { updateDoctor } from './updateDoctor.js';

/**
 * Changes the caller's clinic and fee. Future appointments get the new clinic details and keep
 * their fee, and patients who would have gone to the old address are told.
 */
export const updateClinic = async ({ caller, data }, services) => {
  const { firestore } = services;
  assertClinicInRegion(data);
  const relocatedAppointments = await commitWithRetry(firestore, async batch => {
    const doctorSnapshot = await firestore.doc(`doctors/${caller.id}`).get();
    const { docs } = await queryFutureAppointments({ doctorId: caller.id }, services).get();
    updateDoctor(batch, doctorSnapshot, data, services);
    docs.forEach(snapshot => updateIfUnchanged(batch, snapshot, { clinic: copyClinic(data) }));
    return docs
      .map(readSnapshot)
      .filter(({ mode, clinic }) => mode === 'clinic' && clinic.address !== data.clinicAddress);
  });

  await Promise.all(
    relocatedAppointments.map(appointment => notifyPatient(appointment, 'clinic_moved', services))
  );
  return {};
};
