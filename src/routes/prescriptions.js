export const PRESCRIPTION_ROUTES = {
  /** For a doctor. Params: appointmentId. */
  PRESCRIPTION_FORM: 'PrescriptionForm',
};
