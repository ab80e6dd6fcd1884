import { DAY_MS } from '@kushal/domain/common/time.js';
import { addRating, EMPTY_RATING } from '@kushal/domain/doctors/rating.js';

import { LOGINS } from '../logins.js';
import { createAccount } from './createAccount.js';
import { createDoctor } from './doctors/createDoctor.js';
import { SAMPLE_DOCTORS } from './doctors/sampleDoctors.js';
import { storeSamplePage } from './records/samplePages.js';
import { writeDocuments } from './writeDocuments.js';

const UNVERIFIED_DOCTORS = [
  {
    id: 'sample-applicant-pending',
    email: 'applicant@kushal.example',
    name: 'Sayantani Basak',
    specialization: 'pulmonologist',
    regNumber: '00090',
    clinicPinCode: '700084',
    verification: 'pending',
  },
  {
    id: 'sample-applicant-rejected',
    email: 'rejected@kushal.example',
    name: 'Prabir Naskar',
    specialization: 'general_physician',
    regNumber: '00091',
    verification: 'rejected',
    reason:
      'The registration number on the certificate cannot be read. Please add a clearer photo.',
  },
  {
    id: 'sample-doctor-suspended',
    email: 'suspended@kushal.example',
    name: 'Bikash Samanta',
    specialization: 'urologist',
    regNumber: '00092',
    verification: 'suspended',
    reason: 'The council lists this registration as not renewed.',
  },
];

const seedDoctor = async ({ email, reviews = [], ...doctor }, services) => {
  const { id, name } = doctor;
  if (id !== LOGINS.doctor.id) await createAccount({ id, name, email }, services);
  const certificateId = `${id}-certificate`;
  await storeSamplePage(
    'certificate',
    { id: certificateId, userId: id, kind: 'application' },
    services
  );
  const rating = reviews.reduce((total, { stars }) => addRating(total, stars), EMPTY_RATING);
  await createDoctor({ ...doctor, ...rating, certificateFileIds: [certificateId] }, services);

  const reviewEntries = reviews.map((review, index) => [
    `reviews/${id}-review-${index}`,
    { ...review, doctorId: id, createdAt: services.clock.now() - (3 + 11 * index) * DAY_MS },
  ]);
  await writeDocuments(services.firestore, Object.fromEntries(reviewEntries));
};

export const seedDoctors = async services => {
  for (const doctor of [...SAMPLE_DOCTORS, ...UNVERIFIED_DOCTORS]) {
    await seedDoctor(doctor, services);
  }
};
