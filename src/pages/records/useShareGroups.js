import { useMemo } from 'react';

import { sharesApi } from '../../database/records/sharesApi.js';
import { usePagedLiveQuery } from '../../hooks/usePagedLiveQuery.js';

const groupShares = (shares, groupField) =>
  [...new Set(shares.map(share => share[groupField]))].map(id => ({
    id,
    shares: shares.filter(share => share[groupField] === id),
  }));

/** Pages through shares, newest first, as `{ id, shares }` for each value of `groupField`. */
export const useShareGroups = (filters, groupField) => {
  const query = usePagedLiveQuery(sharesApi.endpoints.watchShares, filters);
  const shares = query.currentData;
  const groups = useMemo(() => shares && groupShares(shares, groupField), [shares, groupField]);
  return { ...query, currentData: groups };
};
