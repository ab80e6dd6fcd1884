import { buildSelfProfileId } from '@kushal/domain/account/profiles.js';

/** Writes the documents of a signed-up account. Returns its `users` document with `id`. */
export const createAccount = async (
  { id, role = 'patient', name, email = null, phone = null, dob = '1959-01-04', sex = 'female' },
  { firestore, clock }
) => {
  const now = clock.now();
  const user = { authId: id, role, email, phone, language: 'en', createdAt: now, consentedAt: now };
  const profile = { userId: id, name, dob, relation: 'self', sex, guardianConsentAt: null };
  const batch = firestore.batch();
  batch.set(firestore.doc(`users/${id}`), user);
  batch.set(firestore.doc(`profiles/${buildSelfProfileId(id)}`), profile);
  [email, phone].filter(Boolean).forEach(identifier => {
    batch.set(firestore.doc(`signInIdentifiers/${identifier}`), { userId: id });
  });
  await batch.commit();
  return { ...user, id };
};
