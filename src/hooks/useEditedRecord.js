import { useSelector } from 'react-redux';

import { selectPendingRecordEdit } from '../selectors/records.js';

/** Returns `record` with the edit that is still in the outbox, if there is one. */
export const useEditedRecord = record => {
  const edit = useSelector(state => selectPendingRecordEdit(state, record.id));
  return { ...record, ...edit };
};
