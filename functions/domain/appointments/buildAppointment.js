import { copyPatient } from '../account/profiles.js';
import { buildSlotId } from '../doctors/freeSlots.js';
import { getInitialStatus } from './appointmentRules.js';

/** Returns the fields that booking and rescheduling set for `slot`. */
export const buildSlotFields = ({ doctor, slot, now }) => {
  const status = getInitialStatus(doctor, slot);
  return {
    slotId: buildSlotId(doctor.id, slot.start),
    start: slot.start,
    durationMin: slot.durationMin,
    mode: slot.mode,
    emergency: slot.emergency,
    status,
    statusTimes: { requested: now, [status]: now },
  };
};

export const copyClinic = doctor => ({
  address: doctor.clinicAddress,
  locality: doctor.clinicLocality,
  pinCode: doctor.clinicPinCode,
  phone: doctor.clinicPhone,
  lat: doctor.lat,
  lng: doctor.lng,
});

/** Builds an `appointments` document. It copies what each side may know of the other. */
export const buildAppointment = ({ doctor, slot, profile, patientPhone, reason, now }) => ({
  ...buildSlotFields({ doctor, slot, now }),
  userId: profile.userId,
  profileId: profile.id,
  patient: copyPatient(profile),
  patientPhone,
  reason,
  doctorId: doctor.id,
  doctorName: doctor.name,
  doctorSpecialization: doctor.specialization,
  clinic: copyClinic(doctor),
  feePaise: doctor.feePaise,
  changedBy: 'patient',
  statusReason: null,
  reviewId: null,
  reviewStars: null,
  createdAt: now,
});
