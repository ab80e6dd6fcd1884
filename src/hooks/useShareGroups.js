import { groupBy } from '@kushal/domain/common/groupBy.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { sharesApi } from '../database/records/sharesApi.js';
import { selectUserId } from '../selectors/session.js';
import { usePagedLiveQuery } from './usePagedLiveQuery.js';

const groupShares = (shares, groupField) =>
  groupBy(shares, share => share[groupField]).map(group => ({
    id: group[0][groupField],
    shares: group,
  }));

/** Pages through shares, newest first, as `{ id, shares }` for each value of `groupField`. */
export const useShareGroups = (filters, groupField) => {
  const isOwner = useSelector(selectUserId) === filters.patientUserId;
  const { watchOwnShares, watchReceivedShares } = sharesApi.endpoints;
  const query = usePagedLiveQuery(isOwner ? watchOwnShares : watchReceivedShares, filters);
  const shares = query.currentData;
  const groups = useMemo(() => shares && groupShares(shares, groupField), [shares, groupField]);
  return { ...query, currentData: groups };
};
