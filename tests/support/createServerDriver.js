import { randomUUID } from 'node:crypto';

import { createAccount } from '../../dev/seed/createAccount.js';
import { writeDocuments } from '../../dev/seed/writeDocuments.js';
import {
  getDocument,
  listDocuments,
  queryOwnDocuments,
} from '../../functions/src/common/documents.js';
import { invokeCallable } from '../../functions/src/invokeCallable.js';

/** Returns the functions with which a test arranges and inspects the server behind `services`. */
export const createServerDriver = services => {
  const { firestore } = services;

  return {
    services,
    writeDocuments: documentsByPath => writeDocuments(firestore, documentsByPath),
    updateDocument: (documentPath, fields) => firestore.doc(documentPath).update(fields),
    getDocument: documentPath => getDocument(firestore.doc(documentPath)),
    listDocuments: collectionPath => listDocuments(firestore.collection(collectionPath)),
    listIds: async collectionPath =>
      (await listDocuments(firestore.collection(collectionPath))).map(({ id }) => id),
    listOwnDocuments: (collectionName, userId) =>
      listDocuments(queryOwnDocuments(firestore, collectionName, userId)),

    /** Creates a user with the self profile `<id>_self`. A doctor also needs `doctors/<id>`. */
    createUser: ({ id = randomUUID(), ...fields } = {}) =>
      createAccount({ id, name: 'Rina Das', email: `${id}@example.com`, ...fields }, services),

    /** Invokes a callable in this process, with its guard and schema, as `user`; null is a guest. */
    call: (user, name, data = {}, ipAddress = '127.0.0.1') => {
      const auth = user && { uid: user.id, token: { role: user.role } };
      return invokeCallable({ name, data, auth, ipAddress }, services);
    },
  };
};
