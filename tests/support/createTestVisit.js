import { buildShareId } from '@kushal/domain/records/shares.js';

import { createAppointment } from '../../dev/seed/doctors/createAppointment.js';
import { createDoctor } from '../../dev/seed/doctors/createDoctor.js';
import { createTestRecord } from './createTestRecord.js';

/** Creates a patient with a record, and a confirmed appointment with Dr Ananya Sen. */
export const createTestVisit = async server => {
  const { services } = server;
  const [patient, doctorUser] = await Promise.all([server.createUser(), server.createUser()]);
  const doctor = { ...(await createDoctor({ id: doctorUser.id }, services)), role: 'doctor' };
  const appointment = await createAppointment(
    {
      doctorId: doctor.id,
      profileId: `${patient.id}_self`,
      start: services.clock.now(),
    },
    services
  );
  const record = await createTestRecord({ userId: patient.id }, services);
  return {
    patient,
    doctor,
    appointment,
    record,
    sharePath: `recordShares/${buildShareId(record.id, doctor.id)}`,
  };
};
