import { useSelector } from 'react-redux';

import { selectIsDisconnected } from '../selectors/runtime.js';

/** After these errors, cached content is no longer the user's to see. */
const FINAL_REASONS = ['permission_denied', 'not_found', 'unauthenticated'];

/**
 * Reduces a query hook's result to a `status` of loading, error or ready. `staleSince` is the time
 * of a cached result that cannot be refreshed, otherwise undefined.
 */
export const useQueryStatus = ({ currentData, error, isFetching, fulfilledTimeStamp }) => {
  const isDisconnected = useSelector(selectIsDisconnected);
  const currentError = currentData === null ? (error ?? { reason: 'not_found' }) : error;
  const hasData = currentData !== undefined && currentData !== null;

  if (!hasData || FINAL_REASONS.includes(currentError?.reason)) {
    return currentError && !isFetching
      ? { status: 'error', error: currentError }
      : { status: 'loading' };
  }
  return { status: 'ready', staleSince: error || isDisconnected ? fulfilledTimeStamp : undefined };
};
