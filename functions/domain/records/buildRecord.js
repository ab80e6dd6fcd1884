import { buildSearchKeys } from './searchKeys.js';

export const RECORD_TYPES = ['prescription', 'report', 'discharge', 'other'];

/** Returns a complete `records` document. `source` is upload, lab or doctor. */
export const buildRecord = ({
  userId,
  profileId,
  type,
  title,
  date,
  conditionCode = null,
  conditionTitle = null,
  fileIds = [],
  source = 'upload',
  prescription = null,
  createdAt,
}) => ({
  userId,
  profileId,
  type,
  title,
  date,
  conditionCode,
  conditionTitle,
  fileIds,
  source,
  prescription,
  searchKeys: buildSearchKeys({ title, conditionCode, conditionTitle, prescription }),
  createdAt,
});

/** The owner can only delete a record that the server wrote. */
export const isRecordEditable = record => record.source === 'upload';
