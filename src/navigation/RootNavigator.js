import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useFirstPaintReport } from '../hooks/useFirstPaintReport.js';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { TABS_ROUTE } from '../routes/app.js';
import { selectRole } from '../selectors/session.js';
import { NAVIGATION_THEME } from '../styles/themes.js';
import { getScreenProps } from './getScreenProps.js';
import { RoleTabs } from './RoleTabs.js';
import { SCREENS } from './screenTable.js';
import { listTabRoles } from './tabTable.js';
import { useRequestedRoute } from './useRequestedRoute.js';
import { useResetAfterSignOut } from './useResetAfterSignOut.js';

const Stack = createStackNavigator();

const STACK_SCREENS = SCREENS.filter(({ name }) => listTabRoles(name).length === 0);

const LINKING = {
  prefixes: ['kushal://'],
  config: {
    initialRouteName: TABS_ROUTE,
    screens: Object.fromEntries(
      STACK_SCREENS.filter(({ path }) => path).map(({ name, path }) => [name, path])
    ),
  },
};

/** One stack over the tabs. It holds a role's screens only while the user has that role. */
export const RootNavigator = () => {
  const role = useSelector(selectRole);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const animation = useReducedMotion() ? 'none' : 'default';
  useFirstPaintReport(isReady);
  useRequestedRoute(navigationRef, isReady);
  useResetAfterSignOut(navigationRef);

  const screens = STACK_SCREENS.filter(({ access }) =>
    ['public', 'account', role].includes(access)
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      linking={LINKING}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation, cardStyle: { flex: 1 } }}>
        <Stack.Screen name={TABS_ROUTE} component={RoleTabs} />
        {screens.map(screen => (
          <Stack.Screen key={screen.name} {...getScreenProps(screen)} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
