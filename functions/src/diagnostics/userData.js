import { isOpenRequest } from '@kushal/domain/diagnostics/labRequestRules.js';

import { listDocuments, queryOwnDocuments, writeEachDocument } from '../common/documents.js';

const ANONYMOUS_FIELDS = {
  userId: null,
  profileId: null,
  patient: null,
  contact: null,
  address: null,
  cancellationReason: null,
  reportRecordId: null,
};

export const exportUserData = async (userId, { firestore }) => ({
  labRequests: await listDocuments(queryOwnDocuments(firestore, 'labRequests', userId)),
});

/** Cancels the user's open lab requests, and anonymises all of them. */
export const deleteUserData = (userId, { firestore, clock }) =>
  writeEachDocument(queryOwnDocuments(firestore, 'labRequests', userId), (batch, snapshot) => {
    const cancellation = isOpenRequest(snapshot.data())
      ? { status: 'cancelled', cancelledAt: clock.now() }
      : {};
    batch.update(snapshot.ref, { ...ANONYMOUS_FIELDS, ...cancellation });
  });
