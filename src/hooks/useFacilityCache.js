import { useSelector } from 'react-redux';

import { useRefreshFacilitiesQuery } from '../database/facilities/facilitiesApi.js';
import { selectFacilities, selectFacilitiesUpdatedAt } from '../selectors/facilities.js';
import { selectIsOnline } from '../selectors/runtime.js';

/**
 * Refreshes the cached facilities. `toListQuery(items)` wraps items that were derived from the
 * cache for `PagedList`, which then shows loading and errors only while the cache is empty.
 */
export const useFacilityCache = () => {
  const { error, isFetching, refetch } = useRefreshFacilitiesQuery();
  const isOnline = useSelector(selectIsOnline);
  const updatedAt = useSelector(selectFacilitiesUpdatedAt);
  const hasFacilities = useSelector(state => selectFacilities(state).length > 0);
  const isAvailable = hasFacilities || updatedAt !== null;

  return {
    updatedAt,
    isAvailable,
    isStale: Boolean(error) || !isOnline,
    toListQuery: items =>
      isAvailable ? { currentData: items, refetch } : { error, isFetching, refetch },
  };
};
