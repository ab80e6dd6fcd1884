import { calculateAge } from '@kushal/domain/common/time.js';

/** Returns the patient's name with the age at the visit: "Rina Das, 62". */
export const formatPatient = ({ patient, start }, t) => {
  if (!patient) return t('appointments:formerPatient');
  if (!patient.dob) return patient.name;
  return `${patient.name}, ${calculateAge(patient.dob, start) || t('appointments:underOneYear')}`;
};
