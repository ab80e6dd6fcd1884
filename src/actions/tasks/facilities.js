import { getBackoffDelay } from '@kushal/domain/common/backoff.js';
import { addListener } from '@reduxjs/toolkit';

import { facilitiesApi } from '../../database/facilities/facilitiesApi.js';
import { selectIsOnline } from '../../selectors/runtime.js';
import { selectIsOnboarded } from '../../selectors/settings.js';

const RETRY_BACKOFF = { baseMs: 5000, maximumMs: 300000 };

const canRefresh = state => selectIsOnboarded(state) && selectIsOnline(state);

/** Refreshes the cache at launch, after onboarding and on reconnection, until that succeeds. */
const keepFacilitiesCached = () => (dispatch, getState) => {
  let isStopped = false;
  let retryTimer;

  const refreshCache = async (attemptIndex = 0) => {
    if (!canRefresh(getState())) return;
    const { isError } = await dispatch(
      facilitiesApi.endpoints.refreshFacilities.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      })
    );
    clearTimeout(retryTimer);
    if (isStopped || !isError) return;
    const delayMs = getBackoffDelay(attemptIndex, RETRY_BACKOFF);
    retryTimer = setTimeout(() => refreshCache(attemptIndex + 1), delayMs);
  };

  const removeListener = dispatch(
    addListener({
      predicate: (action, state, previousState) => canRefresh(state) && !canRefresh(previousState),
      effect: () => refreshCache(),
    })
  );
  refreshCache();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    removeListener();
  };
};

export const facilitiesTasks = { app: [keepFacilitiesCached], account: [] };
