import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { TABS_ROUTE } from '../routes/app.js';
import { selectUserId } from '../selectors/session.js';

/** Closes every screen when a session ends, so that none keeps the previous user's input. */
export const useResetAfterSignOut = navigationRef => {
  const userId = useSelector(selectUserId);
  const previousUserIdRef = useRef(userId);

  useEffect(() => {
    const hasSessionEnded = previousUserIdRef.current !== null && userId === null;
    previousUserIdRef.current = userId;
    if (hasSessionEnded && navigationRef.isReady()) {
      navigationRef.resetRoot({ routes: [{ name: TABS_ROUTE }] });
    }
  }, [navigationRef, userId]);
};
