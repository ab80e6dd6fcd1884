import { notifyUser } from '../common/notifyUser.js';
import { buildUrgentText } from './urgentTexts.js';

const PATIENT_ROUTE_NAME = 'Appointment';
const DOCTOR_ROUTE_NAME = 'DoctorAppointment';

const sendNotification = ({ recipientId, routeName, appointment, type }, services) =>
  notifyUser(
    recipientId,
    {
      area: 'appointments',
      type,
      params: { instant: appointment.start },
      route: { name: routeName, params: { appointmentId: appointment.id } },
      urgentText: buildUrgentText(type, appointment.start),
    },
    services
  );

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
export const notifyStatusChange = (appointment, services) => {
  const notify = appointment.changedBy === 'patient' ? notifyDoctor : notifyPatient;
  return notify(appointment, appointment.status, services);
};
