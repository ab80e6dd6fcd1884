import { PIN_CODE_AREAS } from '@kushal/domain/account/pinCodes.js';
import { getKolkataDate } from '@kushal/domain/common/time.js';
import { buildDoctor } from '@kushal/domain/doctors/buildDoctor.js';
import { getIndexShardId, packIndexEntry } from '@kushal/domain/doctors/doctorIndex.js';
import { packFreeSlots } from '@kushal/domain/doctors/freeSlots.js';
import { generateSlots } from '@kushal/domain/doctors/generateSlots.js';
import { listSearchKeys } from '@kushal/domain/doctors/searchKeys.js';
import { SPECIALIZATIONS } from '@kushal/domain/doctors/specializations.js';

import { buildSessions, SAMPLE_DOCTORS } from './sampleDoctors.js';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const TEMPLATE = ['10:00-13:00', '17:00-20:40'].flatMap(hours => buildSessions(EVERY_DAY, hours));

const getSampleName = (index, wordIndex) =>
  SAMPLE_DOCTORS[index % SAMPLE_DOCTORS.length].name.split(' ')[wordIndex];

/**
 * Returns `{ doctors, shardsByPath }` for `doctorCount` verified doctors with 20 free slots a day,
 * spread over the region. It serves measurements, and has no users or slot documents.
 */
export const buildDoctorDirectory = (doctorCount, now) => {
  const slots = generateSlots({ template: TEMPLATE, fromDate: getKolkataDate(now), dayCount: 8 });
  const freeSlots = packFreeSlots(slots);

  const doctors = Array.from({ length: doctorCount }, (_, index) => {
    const { locality, pinCode, lat, lng } = PIN_CODE_AREAS[index % PIN_CODE_AREAS.length];
    const id = `directory-doctor-${String(index).padStart(11, '0')}`;
    const credentials = {
      name: `${getSampleName(index, 0)} ${getSampleName(Math.floor(index / 7), 1)}`,
      specialization: SPECIALIZATIONS[index % SPECIALIZATIONS.length],
      qualifications: 'MBBS, MD',
    };
    const feePaise = 20000 + (index % 20) * 5000;
    const clinic = { clinicLocality: locality ?? pinCode, feePaise, lat, lng };
    const doctor = buildDoctor({ userId: id, credentials, clinic, now });
    return {
      ...doctor,
      id,
      verification: 'verified',
      freeSlots,
      searchKeys: listSearchKeys(doctor),
    };
  });

  const shardsByPath = {};
  for (const doctor of doctors) {
    const shardPath = `doctorIndex/${getIndexShardId(doctor.id)}`;
    shardsByPath[shardPath] ??= { entries: {} };
    shardsByPath[shardPath].entries[doctor.id] = packIndexEntry(doctor, now);
  }
  return { doctors, shardsByPath };
};
