import { useMemo } from 'react';

/** Runs a `definePagedQuery` endpoint. `currentData` is the flat array that `PagedList` takes. */
export const usePagedQuery = (endpoint, argument, options) => {
  const result = endpoint.useInfiniteQuery(argument, options);
  const documents = useMemo(() => result.currentData?.pages.flat(), [result.currentData]);
  return { ...result, currentData: documents };
};
