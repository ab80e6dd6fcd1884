import { buildObjectSchema, ID_SCHEMA } from '@kushal/domain/common/schemaTypes.js';

import {
  deleteDocuments,
  getDocument,
  listDocuments,
  queryOwnDocuments,
} from '../common/documents.js';
import { deleteFiles } from './deleteFiles.js';

/** The record goes last, so a retry after a partial failure still finds its files. */
const handle = async ({ caller, data: { recordId } }, services) => {
  const { firestore } = services;
  const reference = firestore.doc(`records/${recordId}`);
  const record = await getDocument(reference);
  if (record?.userId !== caller.id) return {};

  await deleteDocuments(
    queryOwnDocuments(firestore, 'recordShares', caller.id).where('recordId', '==', recordId)
  );
  // `fileIds` can name a file that was removed, whose id another user may since have taken.
  const files = await listDocuments(
    queryOwnDocuments(firestore, 'files', caller.id).where('recordId', '==', recordId).select()
  );
  await deleteFiles(
    files.map(({ id }) => id),
    services
  );
  await reference.delete();
  return {};
};

/** Deletes the caller's record with its shares and files. Any other id changes nothing. */
export const deleteRecord = {
  access: 'account',
  schema: buildObjectSchema({ recordId: ID_SCHEMA }),
  handle,
};
