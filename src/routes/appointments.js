export const APPOINTMENT_ROUTES = {
  APPOINTMENTS: 'Appointments',
  /** Params: appointmentId. */
  APPOINTMENT: 'Appointment',
  PAEDIATRIC_EMERGENCY: 'PaediatricEmergency',
  DOCTOR_DASHBOARD: 'DoctorDashboard',
};
