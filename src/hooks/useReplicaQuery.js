import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectReplicaTime } from '../selectors/replica.js';
import { selectIsOnline } from '../selectors/runtime.js';
import { useServices } from './useServices.js';

/**
 * Presents `documents`, a list selected from a replicated collection, as a query result for
 * `QueryView` or `PagedList`. An empty list counts as loaded only after the server has answered.
 */
export const useReplicaQuery = (collectionName, documents) => {
  const { timeouts } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const receivedAt = useSelector(state => selectReplicaTime(state, collectionName));
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isLoaded = receivedAt !== null || documents.length > 0;

  useEffect(() => {
    if (isLoaded || hasTimedOut) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), timeouts.readMs);
    return () => clearTimeout(timer);
  }, [isLoaded, hasTimedOut, timeouts]);

  if (isLoaded) return { currentData: documents };
  // The listener retries by itself, so a retry only waits for it again.
  const refetch = () => setHasTimedOut(false);
  return { error: (hasTimedOut || !isOnline) && { reason: 'unreachable' }, refetch };
};
