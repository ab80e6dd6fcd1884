import {
  deleteDocuments,
  listDocuments,
  queryOwnDocuments,
  requireDocument,
  writeEachDocument,
} from '../common/documents.js';
import { getCodeReference } from './signInCodes.js';

const EXPORTED_COLLECTIONS = ['profiles', 'addresses', 'notifications'];

export const exportUserData = async (userId, { firestore }) => {
  const entries = await Promise.all(
    EXPORTED_COLLECTIONS.map(async name => [
      name,
      await listDocuments(queryOwnDocuments(firestore, name, userId)),
    ])
  );
  return {
    users: [await requireDocument(firestore.doc(`users/${userId}`))],
    ...Object.fromEntries(entries),
  };
};

const anonymizeAuditEvents = async (userId, firestore) => {
  const auditEvents = firestore.collection('auditEvents');
  await writeEachDocument(auditEvents.where('actorId', '==', userId), (batch, { ref }) =>
    batch.update(ref, { actorId: null, actorContact: null })
  );
  await writeEachDocument(auditEvents.where('subjectUserId', '==', userId), (batch, snapshot) => {
    const [collectionName] = snapshot.get('targetPath').split('/');
    batch.update(snapshot.ref, {
      subjectUserId: null,
      before: null,
      after: null,
      targetPath: collectionName,
    });
  });
};

/** The `users` document goes last, so that the user can repeat an interrupted deletion. */
export const deleteUserData = async (userId, services) => {
  const { auth, firestore } = services;
  await anonymizeAuditEvents(userId, firestore);
  await Promise.all(
    [...EXPORTED_COLLECTIONS, 'rateLimits'].map(name =>
      deleteDocuments(queryOwnDocuments(firestore, name, userId))
    )
  );

  const links = await queryOwnDocuments(firestore, 'signInIdentifiers', userId).get();
  const batch = firestore.batch();
  links.forEach(link => batch.delete(link.ref).delete(getCodeReference(link.id, services)));
  batch.delete(firestore.doc(`users/${userId}`));
  await batch.commit();
  await auth.deleteUsers([userId]);
};
