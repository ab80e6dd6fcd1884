import { DomainError } from '@kushal/domain/common/DomainError.js';
import { buildPrescriptionCopy } from '@kushal/domain/orders/buildOrder.js';

import { getDocument } from '../common/documents.js';
import { copyFiles } from '../records/copyFiles.js';
import { deleteFiles } from '../records/deleteFiles.js';

/** Returns an order's own copy of the record `recordId`, which `userId` must own. */
export const copyPrescription = async ({ recordId, userId }, services) => {
  if (!recordId) throw new DomainError('prescription_required');
  const record = await getDocument(services.firestore.doc(`records/${recordId}`));
  if (record?.userId !== userId) throw new DomainError('prescription_not_found');
  const fileIds = await copyFiles(
    { fileIds: record.fileIds, sourceUserId: userId, userId, kind: 'order' },
    services
  );
  return buildPrescriptionCopy(record, fileIds);
};

/** Deletes the files of a copy that no order refers to. `prescription` may be null. */
export const discardPrescription = (prescription, services) =>
  deleteFiles(prescription?.fileIds ?? [], services);

/**
 * Awaits `commit`, and discards `prescription` when it is refused. After any other failure the
 * commit may have succeeded, so the files stay.
 */
export const discardOnRefusal = async (commit, prescription, services) => {
  try {
    return await commit;
  } catch (error) {
    if (error instanceof DomainError) await discardPrescription(prescription, services);
    throw error;
  }
};
