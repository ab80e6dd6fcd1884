import { addDays, getKolkataDate } from '@kushal/domain/common/time.js';

import { deleteDocuments } from '../common/documents.js';

const RETENTION_DAY_COUNT = 90;

/** Deletes dose logs older than 90 days, which includes those of deleted reminders in time. */
export const deleteExpiredDoseLogs = ({ firestore, clock }) => {
  const oldestDate = addDays(getKolkataDate(clock.now()), -RETENTION_DAY_COUNT);
  return deleteDocuments(firestore.collection('doseLogs').where('date', '<', oldestDate));
};
