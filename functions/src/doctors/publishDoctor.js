import { DomainError } from '@kushal/domain/common/DomainError.js';

import { updateIfUnchanged } from '../common/commitWithRetry.js';
import { getSchedule, syncAllSlots } from './syncSlots.js';
import { updateDoctor } from './updateDoctor.js';

const assertUniqueRegistration = async ({ id, council, regNumber }, { firestore }) => {
  const { docs } = await firestore.collection('doctors').where('regNumber', '==', regNumber).get();
  const isTaken = docs.some(
    other =>
      other.id !== id &&
      other.get('council').toLowerCase() === council.toLowerCase() &&
      ['verified', 'suspended'].includes(other.get('verification'))
  );
  if (isTaken) throw new DomainError('registration_in_use');
};

/** Adds the writes that make a doctor verified, searchable and bookable, along with `fields`. */
export const publishDoctor = async (batch, doctorSnapshot, fields, services) => {
  const { id } = doctorSnapshot;
  const [userSnapshot, schedule] = await Promise.all([
    services.firestore.doc(`users/${id}`).get(),
    getSchedule(id, services),
    assertUniqueRegistration({ ...doctorSnapshot.data(), ...fields, id }, services),
  ]);
  if (userSnapshot.get('role') === 'operator') throw new DomainError('operator_cannot_apply');

  const slotFields = await syncAllSlots(batch, { doctorSnapshot, schedule }, services);
  const verifiedFields = { ...fields, ...slotFields, verification: 'verified' };
  updateDoctor(batch, doctorSnapshot, verifiedFields, services);
  updateIfUnchanged(batch, userSnapshot, { role: 'doctor' });
};
