import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { routeOpened } from '../reducers/runtime.js';
import { activeRoleChanged } from '../reducers/session.js';
import { navigateToTab } from '../routes/app.js';
import { selectHasPainted, selectRequestedRoute } from '../selectors/runtime.js';
import { selectActiveRole, selectRole } from '../selectors/session.js';
import { listTabRoles } from './tabTable.js';

/** Opens the route of a `routeRequested` action. A tab of the user's other role switches to it. */
export const useRequestedRoute = (navigationRef, isReady) => {
  const dispatch = useDispatch();
  const route = useSelector(selectRequestedRoute);
  // The background tasks, which a page needs, start at the first paint.
  const canOpen = useSelector(selectHasPainted) && isReady;
  const role = useSelector(selectRole);
  const activeRole = useSelector(selectActiveRole);

  useEffect(() => {
    if (!route || !canOpen) return;
    const tabRoles = listTabRoles(route.name);
    const targetRole = [activeRole, role, 'patient'].find(candidate =>
      tabRoles.includes(candidate)
    );
    if (targetRole && targetRole !== activeRole) {
      dispatch(activeRoleChanged(targetRole));
      return;
    }
    dispatch(routeOpened());
    if (targetRole) navigateToTab(navigationRef, route.name, route.params);
    else navigationRef.navigate(route.name, route.params);
  }, [dispatch, navigationRef, canOpen, route, role, activeRole]);
};
