import { DAY_MS } from '@kushal/domain/common/time.js';

import { getDocument, listDocuments } from '../common/documents.js';
import { deleteFiles } from './deleteFiles.js';

const UPLOAD_RETENTION_MS = DAY_MS;
const PAGE_SIZE = 100;

const isListedInRecord = async (file, firestore) => {
  const record = file.recordId && (await getDocument(firestore.doc(`records/${file.recordId}`)));
  return record?.userId === file.userId && record.fileIds.includes(file.id);
};

const keepOrDeleteFile = async (file, services) => {
  const { firestore } = services;
  if (await isListedInRecord(file, firestore)) {
    await firestore.doc(`files/${file.id}`).update({ pendingSince: null });
  } else {
    await deleteFiles([file.id], services);
  }
};

/**
 * Deletes each upload that no record lists a day after it began: an interrupted upload, an
 * abandoned form, or an original that the server has copied. A listed file is marked, so that each
 * file is examined once.
 */
export const deleteIncompleteUploads = async services => {
  const query = services.firestore
    .collection('files')
    .where('pendingSince', '<=', new Date(services.clock.now() - UPLOAD_RETENTION_MS))
    .limit(PAGE_SIZE);
  let files;
  do {
    files = await listDocuments(query);
    await Promise.all(files.map(file => keepOrDeleteFile(file, services)));
  } while (files.length === PAGE_SIZE);
};
