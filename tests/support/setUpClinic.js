import { randomUUID } from 'node:crypto';

import { getKolkataInstant, toKolkataMoment } from '@kushal/domain/common/time.js';
import { unpackIndexShards } from '@kushal/domain/doctors/doctorIndex.js';
import { unpackFreeSlots } from '@kushal/domain/doctors/freeSlots.js';

import { createDoctor } from '../../dev/seed/doctors/createDoctor.js';
import { buildSessions } from '../../dev/seed/doctors/sampleDoctors.js';
import { setUpServer } from './setUpServer.js';

export const MONDAY = '2027-01-11';

/** Returns the instant of `time` on the day on which each test starts. */
export const getMondayTime = time => getKolkataInstant(MONDAY, time);

export const buildMondaySessions = (hours, fields) => buildSessions([1], hours, fields);

/** Extends `setUpServer` with doctors and bookings. By default a doctor works Monday 10:00-11:00. */
export const setUpClinic = () => {
  const server = setUpServer();

  const createDoctorUser = async ({ phone = null, ...fields } = {}) => {
    const user = await server.createUser({ name: 'Ananya Sen', phone });
    const template = buildMondaySessions('10:00-11:00');
    await createDoctor({ id: user.id, template, ...fields }, server.services);
    return server.getDocument(`users/${user.id}`);
  };

  /** Resolves to the id of the appointment. */
  const bookSlot = async (patient, doctor, time, fields) => {
    const { appointmentId } = await server.call(patient, 'bookAppointment', {
      doctorId: doctor.id,
      start: getMondayTime(time),
      mode: 'clinic',
      profileId: `${patient.id}_self`,
      reason: 'Chest pain',
      idempotencyKey: randomUUID(),
      ...fields,
    });
    return appointmentId;
  };

  const getAppointment = appointmentId => server.getDocument(`appointments/${appointmentId}`);

  return {
    ...server,
    createDoctorUser,
    bookSlot,
    getAppointment,

    setStatus: async (doctor, appointmentId, status, fields) => {
      const { start } = await getAppointment(appointmentId);
      const data = { appointmentId, start, status, ...fields };
      return server.call(doctor, 'setAppointmentStatus', data);
    },

    /** Returns a doctor's free times on `date`, after checking that `freeSlots` matches `slots`. */
    listFreeTimes: async (doctor, date = MONDAY) => {
      const { freeSlots } = await server.getDocument(`doctors/${doctor.id}`);
      const slots = unpackFreeSlots(freeSlots);
      const storedStarts = (await server.listDocuments('slots'))
        .filter(({ doctorId, booked }) => doctorId === doctor.id && !booked)
        .map(({ start }) => start)
        .filter(start => start >= getKolkataInstant(date));
      expect(slots.filter(slot => slot.date >= date).map(({ start }) => start)).toEqual(
        storedStarts
      );
      return slots
        .filter(slot => slot.date === date)
        .map(({ start }) => toKolkataMoment(start).format('HH:mm'));
    },

    listIndexEntries: async () => unpackIndexShards(await server.listDocuments('doctorIndex')),

    listNotificationTypes: user =>
      server.services.pushGateway.sentNotifications
        .filter(({ userId }) => userId === user.id)
        .map(({ type }) => type),
  };
};
