import { normalizeIdentifier } from '@kushal/domain/account/normalizeIdentifier.js';

import { addAuditEvent } from '../common/addAuditEvent.js';
import { getDocument, requireDocument } from '../common/documents.js';

/** The audit log's actor for a change made with admin credentials. */
const ADMINISTRATOR = { id: null, email: null, phone: null };

const changeRole = async (identifierText, { role, action }, services) => {
  const { firestore } = services;
  const identifier = normalizeIdentifier(identifierText);
  if (!identifier) throw new Error(`"${identifierText}" is not a mobile number or e-mail address`);
  const link = await getDocument(firestore.doc(`signInIdentifiers/${identifier.value}`));
  if (!link) throw new Error(`No user has signed in as ${identifier.value}; sign in once first`);

  const reference = firestore.doc(`users/${link.userId}`);
  const user = await requireDocument(reference);
  if (user.role === 'doctor')
    throw new Error(`${identifier.value} is a doctor; use another account`);
  if (user.role === role) return user;

  const batch = firestore.batch();
  batch.update(reference, { role });
  addAuditEvent(
    batch,
    {
      caller: ADMINISTRATOR,
      action,
      targetPath: reference.path,
      before: { role: user.role },
      after: { role },
      subjectUserId: user.id,
    },
    services
  );
  await batch.commit();
  return { ...user, role };
};

/** Makes the user of a mobile number or e-mail address an operator, and returns the user. */
export const grantOperator = (identifierText, services) =>
  changeRole(identifierText, { role: 'operator', action: 'grant_operator' }, services);

export const revokeOperator = (identifierText, services) =>
  changeRole(identifierText, { role: 'patient', action: 'revoke_operator' }, services);
