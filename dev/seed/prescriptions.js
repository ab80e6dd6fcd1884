import { requireDocument } from '../../functions/src/common/documents.js';
import { resolveItem } from '../../functions/src/prescriptions/resolveItem.js';
import { addPrescriptionRecord } from '../../functions/src/prescriptions/writePrescription.js';
import { LOGINS } from '../logins.js';

const DAILY_TABLET = {
  doseAmount: 1,
  doseUnit: 'tablet',
  times: ['08:00'],
  foodTiming: 'after',
  dayCount: 30,
};

const ITEMS = [
  { ...DAILY_TABLET, productId: 'sample-telvora-40' },
  { ...DAILY_TABLET, productId: 'sample-glucorin-500', times: ['08:00', '20:00'] },
  { ...DAILY_TABLET, productId: null, name: 'Calcium 500 mg', times: ['14:00'] },
];

export const seedPrescriptions = async services => {
  const { firestore } = services;
  const [appointment, doctor, items] = await Promise.all([
    requireDocument(firestore.doc('appointments/sample-appointment-completed')),
    requireDocument(firestore.doc(`doctors/${LOGINS.doctor.id}`)),
    Promise.all(ITEMS.map(item => resolveItem(item, services))),
  ]);
  const batch = firestore.batch();
  addPrescriptionRecord(
    batch,
    {
      recordId: 'sample-record-doctor-prescription',
      appointment,
      doctor,
      items,
      advice:
        'Eat less salt and walk for 30 minutes a day. Check your blood pressure every Sunday.',
    },
    { ...services, clock: { now: () => appointment.start } }
  );
  await batch.commit();
};
