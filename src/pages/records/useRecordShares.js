import { shallowEqual, useSelector } from 'react-redux';

import { useWatchRecordSharesQuery } from '../../database/records/sharesApi.js';
import { selectPendingShares } from '../../selectors/records.js';

/** Follows the shares of the user's record. `currentData` includes those still in the outbox. */
export const useRecordShares = recordId => {
  const query = useWatchRecordSharesQuery(recordId);
  const pendingShares = useSelector(state => selectPendingShares(state, recordId), shallowEqual);
  return { ...query, currentData: query.currentData?.concat(pendingShares) };
};
