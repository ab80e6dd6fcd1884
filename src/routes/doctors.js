export const DOCTOR_ROUTES = {
  DOCTORS: 'Doctors',
  /** Params: doctorId. */
  DOCTOR_PROFILE: 'DoctorProfile',
  DOCTOR_APPLICATION: 'DoctorApplication',
  SLOTS: 'Slots',
  VERIFICATION: 'Verification',
};
