import { requireDocument } from '../common/documents.js';

/** Returns `{ token }`, a custom token whose `role` claim is the user's stored role. */
export const createSessionToken = async (userId, { auth, firestore }) => {
  const { role } = await requireDocument(firestore.doc(`users/${userId}`));
  return { token: await auth.createCustomToken(userId, { role }) };
};
