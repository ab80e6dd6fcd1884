import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { routeOpened } from '../reducers/runtime.js';
import { activeRoleChanged } from '../reducers/session.js';
import { navigateToTab } from '../routes/app.js';
import { selectRequestedRoute } from '../selectors/runtime.js';
import { selectActiveRole, selectRole } from '../selectors/session.js';
import { listTabRoles } from './tabTable.js';

/** Opens the route of a `routeRequested` action. A tab of the user's other role switches to it. */
export const useRequestedRoute = (navigationRef, isReady) => {
  const dispatch = useDispatch();
  const route = useSelector(selectRequestedRoute);
  const role = useSelector(selectRole);
  const activeRole = useSelector(selectActiveRole);

  useEffect(() => {
    if (!route || !isReady) return;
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
  }, [dispatch, navigationRef, isReady, route, role, activeRole]);
};
