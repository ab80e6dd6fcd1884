import { LOGINS } from '../../logins.js';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];

/** Returns one template entry for each of `weekdays`. `hours` is like 10:00-13:00. */
export const buildSessions = (weekdays, hours, fields = {}) => {
  const [startTime, endTime] = hours.split('-');
  const session = { startTime, endTime, durationMin: 20, mode: 'clinic', emergency: false };
  return weekdays.map(weekday => ({ weekday, ...session, ...fields }));
};

const TEMPLATES = {
  allDay: [
    ...buildSessions(EVERY_DAY, '10:00-12:00'),
    ...buildSessions(EVERY_DAY, '17:30-19:10'),
    ...buildSessions(EVERY_DAY, '20:00-21:20', { mode: 'video' }),
  ],
  mornings: buildSessions(MONDAY_TO_SATURDAY, '09:00-11:00', { durationMin: 30 }),
  evenings: [
    ...buildSessions([0, 1, 3, 5], '18:00-21:00', { durationMin: 30 }),
    ...buildSessions([2, 4], '19:00-21:00', { durationMin: 30, mode: 'video' }),
  ],
  onCall: [
    ...buildSessions(EVERY_DAY, '10:00-12:00', { durationMin: 30 }),
    ...buildSessions(EVERY_DAY, '12:00-10:00', { durationMin: 60, emergency: true }),
  ],
};

const REVIEWS = [
  [5, 'Explained my reports clearly and without hurry. I knew what to do next.'],
  [5, 'খুব যত্ন করে দেখলেন। ওষুধ কখন খেতে হবে, ভালো করে বুঝিয়ে দিয়েছেন।'],
  [4, 'A good doctor. We waited about twenty minutes past our time.'],
  [5, 'Patient with my father, who is hard of hearing.'],
  [4, 'ध्यान से सुना और सिर्फ़ ज़रूरी जाँच लिखी।'],
  [3, ''],
];

/** Columns: name, specialization, qualifications, locality, pin code, fee, template, reviews. */
const ROWS = [
  'Ananya Sen|cardiologist|MBBS, MD, DM|Gariahat|700029|700|allDay|5',
  'Ritwik Bhaduri|paediatrician|MBBS, DCH|Jodhpur Park|700068|500|onCall|4',
  'Farida Molla|paediatrician|MBBS, MD|Park Circus|700017|600|onCall|3',
  'Subir Majumdar|general_physician|MBBS|Kalighat|700026|300|allDay|6',
  'Paromita Ghatak|diabetologist|MBBS, MD|Tollygunge|700033|800|evenings|2',
  'Kaustav Lahiri|orthopaedist|MBBS, MS|Salt Lake|700064|900|evenings|6',
  'Meenakshi Agarwal|gynaecologist|MBBS, MS, DNB|Alipore|700027|1000|mornings|4',
  'Tanmoy Haldar|general_physician|MBBS, MD|Behala|700034|400|evenings|3',
  'Nasreen Akhtar|dermatologist|MBBS, MD|Park Circus|700017|650|mornings|5',
  'Debjani Mukhopadhyay Raychaudhuri|ophthalmologist|MBBS, DO, MS|Shyambazar|700004|450|mornings|1',
  'Harpreet Sandhu|cardiologist|MBBS, MD, DNB|Salt Lake|700064|1200|evenings|3',
  'Joseph Gomes|dentist|BDS, MDS|Jadavpur|700032|350|evenings|0',
];

const buildSampleDoctor = (row, rowIndex) => {
  const [name, specialization, qualifications, locality, pinCode, fee, templateName, reviewCount] =
    row.split('|');
  const number = String(rowIndex).padStart(2, '0');
  return {
    id: rowIndex === 0 ? LOGINS.doctor.id : `sample-doctor-${number}`,
    email: rowIndex === 0 ? LOGINS.doctor.email : `doctor${number}@kushal.example`,
    name,
    specialization,
    qualifications,
    regNumber: `000${number}`,
    clinicAddress: `Shanti Sample Clinic, ${12 + rowIndex} Station Road`,
    clinicLocality: locality,
    clinicPinCode: pinCode,
    clinicPhone: `+9133000000${number}`,
    feePaise: Number(fee) * 100,
    pediatricEmergency: templateName === 'onCall',
    template: TEMPLATES[templateName],
    reviews: REVIEWS.slice(0, Number(reviewCount)).map(([stars, text]) => ({ stars, text })),
  };
};

/** Fictional doctors. The first is `LOGINS.doctor`; each other signs in with its `email`. */
export const SAMPLE_DOCTORS = ROWS.map(buildSampleDoctor);
