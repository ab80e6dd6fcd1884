import { buildSelfProfileId } from '@kushal/domain/account/profiles.js';
import { addDays, getKolkataDate, getKolkataInstant } from '@kushal/domain/common/time.js';

import { LOGINS, SAMPLE_IDS } from '../logins.js';
import { createAccount } from './createAccount.js';
import { createAppointment } from './doctors/createAppointment.js';

const PATIENT_APPOINTMENTS = [
  {
    id: 'sample-appointment-video',
    dayOffset: 1,
    time: '20:20',
    mode: 'video',
    reason: 'ECG review',
  },
  {
    id: 'sample-appointment-requested',
    profileId: SAMPLE_IDS.parentProfile,
    dayOffset: 3,
    time: '10:20',
    status: 'requested',
    reason: 'Breathless on the stairs for a week.',
  },
  {
    id: 'sample-appointment-completed',
    dayOffset: -6,
    time: '10:40',
    status: 'completed',
    reason: 'Blood pressure follow-up',
  },
  {
    id: 'sample-appointment-cancelled',
    doctorId: 'sample-doctor-04',
    dayOffset: -20,
    time: '18:30',
    status: 'cancelled',
    statusReason: 'Called away to the hospital. Please book another evening.',
    reason: 'Sugar is high in the mornings',
  },
  {
    id: 'sample-appointment-reviewed',
    doctorId: 'sample-doctor-01',
    profileId: SAMPLE_IDS.childProfile,
    dayOffset: -37,
    time: '10:30',
    status: 'completed',
    reason: 'Cough at night',
    reviewId: 'sample-doctor-01-review-3',
    reviewStars: 5,
  },
];

/** Today's other patients of `LOGINS.doctor`: name, date of birth, sex, time, mode and reason. */
const OTHER_PATIENTS = [
  ['Imran Ali', '1978-05-11', 'male', '10:00', 'clinic', 'Follow-up after angioplasty'],
  ['Mitali Roy', '1971-09-02', 'female', '10:40', 'clinic', 'Palpitations'],
  ['Gopal Saha', '1955-02-20', 'male', '17:50', 'clinic', 'Blood pressure'],
  ['Tuli Sarkar', '1992-12-08', 'female', '21:00', 'video', 'Lipid report'],
];

export const seedAppointments = async services => {
  const now = services.clock.now();
  const getStart = (dayOffset, time) =>
    getKolkataInstant(addDays(getKolkataDate(now), dayOffset), time);
  const doctorId = LOGINS.doctor.id;

  for (const { dayOffset, time, ...fields } of PATIENT_APPOINTMENTS) {
    const start = getStart(dayOffset, time);
    const profileId = SAMPLE_IDS.selfProfile;
    await createAppointment({ doctorId, profileId, start, ...fields }, services);
  }
  for (const [index, [name, dob, sex, time, mode, reason]] of OTHER_PATIENTS.entries()) {
    const userId = `sample-clinic-patient-${index}`;
    await createAccount({ id: userId, name, dob, sex, phone: `+91900000010${index}` }, services);
    const start = getStart(0, time);
    const status = index === 0 && start < now ? 'completed' : 'confirmed';
    const appointment = {
      doctorId,
      profileId: buildSelfProfileId(userId),
      start,
      mode,
      reason,
      status,
    };
    await createAppointment({ ...appointment, id: `sample-appointment-today-${index}` }, services);
  }
};
