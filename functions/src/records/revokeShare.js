import { buildObjectSchema, ID_SCHEMA } from '@kushal/domain/common/schemaTypes.js';
import { buildShareId } from '@kushal/domain/records/shares.js';

import { getDocument } from '../common/documents.js';

const handle = async ({ caller, data: { recordId, doctorId } }, { firestore }) => {
  const reference = firestore.doc(`recordShares/${buildShareId(recordId, doctorId)}`);
  const share = await getDocument(reference);
  if (share?.userId === caller.id) await reference.delete();
  return {};
};

/**
 * Deletes the caller's share. The client SDK shows its own delete before the server has it, which
 * would tell a patient on a weak signal that a record is private while the doctor still reads it.
 */
export const revokeShare = {
  access: 'account',
  schema: buildObjectSchema({ recordId: ID_SCHEMA, doctorId: ID_SCHEMA }),
  handle,
};
