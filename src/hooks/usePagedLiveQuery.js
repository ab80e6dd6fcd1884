import { useState } from 'react';

import { PAGE_SIZE } from '../database/definePagedQuery.js';

/**
 * Runs a `defineLiveQuery` endpoint for `PagedList`. The endpoint gets `{ ...filters, itemLimit }`,
 * and `itemLimit` grows by `pageSize` for each further page.
 */
export const usePagedLiveQuery = (endpoint, filters = {}, { pageSize = PAGE_SIZE, skip } = {}) => {
  const filterKey = JSON.stringify(filters);
  const [itemLimits, setItemLimits] = useState({});
  const itemLimit = itemLimits[filterKey] ?? pageSize;

  const result = endpoint.useQuery(
    { ...filters, itemLimit },
    { skip, refetchOnMountOrArgChange: false }
  );
  const previousResult = endpoint.useQueryState({ ...filters, itemLimit: itemLimit - pageSize });

  return {
    ...result,
    currentData: result.currentData ?? previousResult.currentData,
    hasNextPage: result.currentData?.length === itemLimit,
    isFetchingNextPage: result.isFetching && !result.currentData,
    fetchNextPage: () => setItemLimits({ ...itemLimits, [filterKey]: itemLimit + pageSize }),
  };
};
