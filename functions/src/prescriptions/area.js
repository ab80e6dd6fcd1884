import { writeEachDocument } from '../common/documents.js';
import { writePrescription } from './writePrescription.js';

/**
 * A prescription is the patient's record, which the records area exports and deletes. When its
 * author's account is deleted, it keeps the name and registration and loses the account id.
 */
const deleteUserData = (userId, { firestore }) =>
  writeEachDocument(
    firestore.collection('records').where('prescription.doctor.id', '==', userId).select(),
    (batch, snapshot) => batch.update(snapshot.ref, { 'prescription.doctor.id': null })
  );

export const prescriptionsArea = { callables: { writePrescription }, deleteUserData };
