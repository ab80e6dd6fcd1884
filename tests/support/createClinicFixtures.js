import { randomUUID } from 'node:crypto';

import {
  addDays,
  getKolkataDate,
  getKolkataInstant,
  getWeekday,
} from '@kushal/domain/common/time.js';

import { createAppointment } from '../../dev/seed/doctors/createAppointment.js';
import { createDoctor } from '../../dev/seed/doctors/createDoctor.js';
import { buildSessions } from '../../dev/seed/doctors/sampleDoctors.js';

/** Returns a name that no other test's doctor has, by spelling or by sound. */
const createUniqueName = () => `Uma ${randomUUID().slice(0, 8)}`;

/**
 * Creates doctors and appointments in the shared database of `setUpClient`. By default a doctor
 * works from 10:00 to 11:00 in two days, so that no test depends on the time of day.
 */
export const createClinicFixtures = server => {
  const workingDate = addDays(getKolkataDate(Date.now()), 2);

  return {
    workingDate,
    getSlotStart: time => getKolkataInstant(workingDate, time),

    /** Resolves to the user, with the doctor's `name`. */
    createDoctorUser: async fields => {
      const name = createUniqueName();
      const { id } = await server.createUser({ name });
      const template = buildSessions([getWeekday(workingDate)], '10:00-11:00');
      await createDoctor({ id, name, template, ...fields }, server.services);
      return { ...(await server.getDocument(`users/${id}`)), name };
    },

    createAppointment: (patient, doctor, fields) =>
      createAppointment(
        {
          doctorId: doctor.id,
          profileId: `${patient.id}_self`,
          start: getKolkataInstant(workingDate, '10:00'),
          ...fields,
        },
        server.services
      ),
  };
};
