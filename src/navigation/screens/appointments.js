import { AppointmentPage } from '../../pages/appointments/AppointmentPage.js';
import { AppointmentsPage } from '../../pages/appointments/AppointmentsPage.js';
import { BookingPage } from '../../pages/appointments/BookingPage.js';
import { DoctorAppointmentPage } from '../../pages/appointments/DoctorAppointmentPage.js';
import { DoctorDashboardPage } from '../../pages/appointments/DoctorDashboardPage.js';
import { PaediatricEmergencyPage } from '../../pages/appointments/PaediatricEmergencyPage.js';
import { ReschedulePage } from '../../pages/appointments/ReschedulePage.js';
import { ReviewFormPage } from '../../pages/appointments/ReviewFormPage.js';
import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';

export const appointmentsScreens = [
  { name: APPOINTMENT_ROUTES.BOOKING, access: 'account', getComponent: () => BookingPage },
  {
    name: APPOINTMENT_ROUTES.APPOINTMENTS,
    access: 'account',
    getComponent: () => AppointmentsPage,
  },
  {
    name: APPOINTMENT_ROUTES.APPOINTMENT,
    access: 'account',
    getComponent: () => AppointmentPage,
    path: 'appointments/:appointmentId',
  },
  { name: APPOINTMENT_ROUTES.RESCHEDULE, access: 'account', getComponent: () => ReschedulePage },
  { name: APPOINTMENT_ROUTES.REVIEW_FORM, access: 'account', getComponent: () => ReviewFormPage },
  {
    name: APPOINTMENT_ROUTES.PAEDIATRIC_EMERGENCY,
    access: 'public',
    getComponent: () => PaediatricEmergencyPage,
  },
  {
    name: APPOINTMENT_ROUTES.DOCTOR_DASHBOARD,
    access: 'doctor',
    getComponent: () => DoctorDashboardPage,
  },
  {
    name: APPOINTMENT_ROUTES.DOCTOR_APPOINTMENT,
    access: 'doctor',
    getComponent: () => DoctorAppointmentPage,
  },
];
