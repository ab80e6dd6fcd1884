import { matchesSearchText, splitSearchWords } from '@kushal/domain/records/searchKeys.js';
import { useEffect, useMemo } from 'react';

import { recordsApi } from '../database/records/recordsApi.js';
import { usePagedLiveQuery } from './usePagedLiveQuery.js';

/**
 * Lists the user's records, newest first, for `PagedList`. Firestore matches one search key, so it
 * gets the longest word of `searchText`, and the device checks the others.
 */
export const useRecordSearch = ({ profileId, type, searchText = '' }) => {
  const [searchKey] = splitSearchWords(searchText).sort(
    (first, second) => second.length - first.length
  );
  const query = usePagedLiveQuery(recordsApi.endpoints.watchRecords, {
    profileId,
    type,
    searchKey,
  });
  const { currentData: candidates, hasNextPage, fetchNextPage } = query;

  const records = useMemo(
    () => candidates?.filter(record => matchesSearchText(record, searchText)),
    [candidates, searchText]
  );
  const needsNextPage = records?.length === 0 && hasNextPage;

  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  const isStillSearching = needsNextPage || (records?.length === 0 && query.isFetchingNextPage);
  return { ...query, currentData: isStillSearching ? undefined : records };
};
