import { notifyUser } from '../common/notifyUser.js';
import { buildUrgentText } from './urgentTexts.js';

const PATIENT_ROUTE_NAME = 'Appointment';
const DOCTOR_ROUTE_NAME = 'DoctorAppointment';

/** `recipientId` is null after that side's account was deleted. */
const sendNotification = async ({ recipientId, routeName, appointment, type }, services) => {
  if (!recipientId) return;
  const notification = {
    area: 'appointments',
    type,
    params: { instant: appointment.start },
    route: { name: routeName, params: { appointmentId: appointment.id } },
    urgentText: buildUrgentText(type, appointment.start),
  };
  await notifyUser(recipientId, notification, services);
};

export const notifyPatient = (appointment, type, services) =>
  sendNotification(
    { recipientId: appointment.userId, routeName: PATIENT_ROUTE_NAME, appointment, type },
    services
  );

export const notifyDoctor = (appointment, type, services) =>
  sendNotification(
    { recipientId: appointment.doctorId, routeName: DOCTOR_ROUTE_NAME, appointment, type },
    services
  );

/** Tells the doctor about a status that the patient set, and the patient about any other. */
export const notifyStatusChanges = (appointments, services) =>
  Promise.all(
    appointments.map(appointment => {
      const notify = appointment.changedBy === 'patient' ? notifyDoctor : notifyPatient;
      return notify(appointment, appointment.status, services);
    })
  );
