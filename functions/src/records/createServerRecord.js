import { buildRecord } from '@kushal/domain/records/buildRecord.js';

/**
 * Adds to `batch` a record that its owner can share and delete but not edit. `fields` are those of
 * `buildRecord`, with `source` lab or doctor. Returns the record with its id.
 */
export const createServerRecord = (batch, { id, ...fields }, { firestore, clock }) => {
  const record = buildRecord({ ...fields, createdAt: clock.now() });
  batch.create(firestore.doc(`records/${id}`), record);
  return { ...record, id };
};
