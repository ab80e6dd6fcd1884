import { DomainError } from '@kushal/domain/common/DomainError.js';

import { getDocument } from './documents.js';

/** A token's claim outlives a demotion, so a role also needs its server-written document. */
const getCurrentRole = async (user, claimedRole, firestore) => {
  if (claimedRole !== user.role) return 'patient';
  if (user.role !== 'doctor') return user.role;
  const doctor = await getDocument(firestore.doc(`doctors/${user.id}`));
  return doctor?.verification === 'verified' ? 'doctor' : 'patient';
};

/**
 * Returns the caller's `users` document with the role that is in force, or null for a public
 * callable. `access` is public, account, doctor or operator.
 */
export const authorizeCaller = async ({ access, auth }, { firestore }) => {
  if (access === 'public') return null;
  const user = auth && (await getDocument(firestore.doc(`users/${auth.uid}`)));
  if (!user) throw new DomainError('unauthenticated');
  const role = await getCurrentRole(user, auth.token.role, firestore);
  if (access !== 'account' && access !== role) throw new DomainError('permission_denied');
  return { ...user, role };
};
