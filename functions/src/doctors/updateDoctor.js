import { getIndexShardId, packIndexEntry } from '@kushal/domain/doctors/doctorIndex.js';
import { listSearchKeys } from '@kushal/domain/doctors/searchKeys.js';
import { FieldValue } from 'firebase-admin/firestore';

import { updateIfUnchanged } from '../common/commitWithRetry.js';

const getIndexEntry = (doctor, now) =>
  doctor.verification === 'verified' ? packIndexEntry(doctor, now) : null;

/** Adds the write of a doctor's `doctorIndex` entry. A null `entry` removes it. */
const setIndexEntry = (batch, { doctorId, entry }, { firestore }) =>
  batch.set(
    firestore.doc(`doctorIndex/${getIndexShardId(doctorId)}`),
    { entries: { [doctorId]: entry ?? FieldValue.delete() } },
    { merge: true }
  );

/**
 * Adds an update of a `doctors` document and of its index entry. The batch fails when the document
 * changed after `doctorSnapshot` was read. Every change to a doctor's slots, bookings, rating or
 * verification includes this update, which serialises them.
 */
export const updateDoctor = (batch, doctorSnapshot, fields, services) => {
  const now = services.clock.now();
  const doctor = { ...doctorSnapshot.data(), ...fields };
  const entry = getIndexEntry(doctor, now);
  const searchKeys = listSearchKeys(doctor);
  updateIfUnchanged(batch, doctorSnapshot, { ...fields, searchKeys, updatedAt: now });
  if (entry !== getIndexEntry(doctorSnapshot.data(), doctorSnapshot.get('updatedAt'))) {
    setIndexEntry(batch, { doctorId: doctorSnapshot.id, entry }, services);
  }
};
