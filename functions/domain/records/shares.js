import { copyPatient } from '../account/profiles.js';

export const buildShareId = (recordId, doctorId) => `${recordId}_${doctorId}`;

/** Returns a `recordShares` document. It copies `patient`, because doctors never read profiles. */
export const buildShare = ({ record, doctor, patient, grantedAt }) => ({
  userId: record.userId,
  profileId: record.profileId,
  recordId: record.id,
  doctorId: doctor.id,
  doctorName: doctor.name,
  patient: copyPatient(patient),
  grantedAt,
});
