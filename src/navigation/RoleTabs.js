import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';

import { OnboardingPage } from '../pages/account/OnboardingPage.js';
import { selectActiveRole } from '../selectors/session.js';
import { selectIsOnboarded } from '../selectors/settings.js';
import { getScreenProps } from './getScreenProps.js';
import { SCREENS } from './screenTable.js';
import { TabBar } from './TabBar.js';
import { TAB_ICONS_BY_ROLE } from './tabTable.js';

const Tabs = createBottomTabNavigator();

/** The first screen of the stack: onboarding on a fresh install, then the active role's tabs. */
export const RoleTabs = () => {
  const isOnboarded = useSelector(selectIsOnboarded);
  const activeRole = useSelector(selectActiveRole);
  if (!isOnboarded) return <OnboardingPage />;

  const icons = TAB_ICONS_BY_ROLE[activeRole];
  const screens = Object.keys(icons).map(name => SCREENS.find(screen => screen.name === name));

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar icons={icons} {...props} />}
    >
      {screens.map(screen => (
        <Tabs.Screen key={screen.name} navigationKey={activeRole} {...getScreenProps(screen)} />
      ))}
    </Tabs.Navigator>
  );
};
