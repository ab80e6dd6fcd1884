export const APPOINTMENT_ROUTES = {
  /** Params: doctorId, start, mode. */
  BOOKING: 'Booking',
  APPOINTMENTS: 'Appointments',
  /** Params: appointmentId. */
  APPOINTMENT: 'Appointment',
  /** Params: appointmentId. */
  RESCHEDULE: 'Reschedule',
  /** Params: appointmentId. */
  REVIEW_FORM: 'ReviewForm',
  PAEDIATRIC_EMERGENCY: 'PaediatricEmergency',
  DOCTOR_DASHBOARD: 'DoctorDashboard',
  /** For a doctor. Params: appointmentId. */
  DOCTOR_APPOINTMENT: 'DoctorAppointment',
};
