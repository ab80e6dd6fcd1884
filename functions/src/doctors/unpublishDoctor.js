import { queryFutureAppointments } from '../appointments/queryFutureAppointments.js';
import { addStatusChange } from '../appointments/transitionAppointment.js';
import { updateDoctor } from './updateDoctor.js';

/**
 * Adds the writes that hide a doctor, delete the slots and cancel future appointments. Returns the
 * cancelled appointments, whose patients the caller notifies after the commit.
 */
export const unpublishDoctor = async (batch, doctorSnapshot, services) => {
  const doctorId = doctorSnapshot.id;
  const [appointments, slots] = await Promise.all([
    queryFutureAppointments({ doctorId }, services).get(),
    services.firestore.collection('slots').where('doctorId', '==', doctorId).select().get(),
  ]);

  const fields = { verification: 'suspended', pediatricEmergency: false, freeSlots: [] };
  updateDoctor(batch, doctorSnapshot, fields, services);
  slots.forEach(({ ref }) => batch.delete(ref));
  const change = { status: 'cancelled', changedBy: 'system' };
  return appointments.docs.map(snapshot => addStatusChange(batch, snapshot, change, services));
};
