import { createAppointment } from '../../dev/seed/doctors/createAppointment.js';
import { createDoctor } from '../../dev/seed/doctors/createDoctor.js';

/** Creates a patient and a verified doctor through `server`, a server driver. */
export const createConsultation = async server => {
  const [patient, doctorUser] = await Promise.all([
    server.createUser(),
    server.createUser({ name: 'Ananya Sen' }),
  ]);
  await createDoctor({ id: doctorUser.id }, server.services);

  return {
    patient,
    doctor: { ...doctorUser, role: 'doctor' },
    participants: { patientUserId: patient.id, doctorId: doctorUser.id },
    /** Resolves to a confirmed video appointment of the two at `start`. */
    createVideoVisit: start =>
      createAppointment(
        { doctorId: doctorUser.id, profileId: `${patient.id}_self`, mode: 'video', start },
        server.services
      ),
  };
};
