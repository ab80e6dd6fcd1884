import { LOGINS, SAMPLE_IDS } from '../logins.js';
import { createAccount } from './createAccount.js';
import { writeDocuments } from './writeDocuments.js';

/** Kolkata's pin codes 700001 to 700160. */
const SERVED_PIN_CODES = Array.from({ length: 160 }, (_, index) => String(700001 + index));

export const seedAccount = async services => {
  await Promise.all(Object.values(LOGINS).map(login => createAccount(login, services)));

  const userId = LOGINS.patient.id;
  await writeDocuments(services.firestore, {
    ...Object.fromEntries(
      SERVED_PIN_CODES.map(pinCode => [`serviceAreas/${pinCode}`, { pinCode, active: true }])
    ),
    [`profiles/${SAMPLE_IDS.parentProfile}`]: {
      userId,
      name: 'Baba',
      dob: '1938-03-15',
      relation: 'parent',
      sex: 'male',
      guardianConsentAt: null,
    },
    [`profiles/${SAMPLE_IDS.childProfile}`]: {
      userId,
      name: 'Mishti',
      dob: '2021-06-02',
      relation: 'child',
      sex: 'female',
      guardianConsentAt: services.clock.now(),
    },
    [`addresses/${SAMPLE_IDS.address}`]: {
      userId,
      label: 'Home',
      line: '14 Dover Lane, Kolkata',
      pinCode: '700019',
      phone: LOGINS.patient.phone,
      lat: 22.528,
      lng: 88.365,
    },
  });
};
