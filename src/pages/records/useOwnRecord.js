import { useSelector } from 'react-redux';

import { useGetRecordQuery } from '../../database/records/recordsApi.js';
import { selectListedRecord } from '../../selectors/records.js';

/** Follows the user's record. Until the server answers, it gives the copy that a list loaded. */
export const useOwnRecord = recordId => {
  const query = useGetRecordQuery(recordId, { skip: !recordId });
  const listedRecord = useSelector(state => selectListedRecord(state, recordId));
  return query.currentData === undefined ? { ...query, currentData: listedRecord } : query;
};
