export const DOCTOR_ROUTES = {
  /** Params: text? to search for. */
  DOCTORS: 'Doctors',
  /** Params: doctorId. */
  DOCTOR_PROFILE: 'DoctorProfile',
  /** The state of the user's application, with a link to its form. */
  DOCTOR_APPLICATION: 'DoctorApplication',
  DOCTOR_APPLICATION_FORM: 'DoctorApplicationForm',
  CLINIC_FORM: 'ClinicForm',
  SLOTS: 'Slots',
  /** Params: isExtra? for one date, session? to edit. */
  SESSION_FORM: 'SessionForm',
  LEAVE_FORM: 'LeaveForm',
  /** Params: segment?, doctors or facilities. */
  VERIFICATION: 'Verification',
  /** For an operator. Params: doctorId. */
  DOCTOR_VERIFICATION: 'DoctorVerification',
};
