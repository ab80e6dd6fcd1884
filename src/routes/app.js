/** The first screen of the stack: the active role's tabs. */
export const TABS_ROUTE = 'Tabs';

/** Switches to the tab `name` from any screen. */
export const navigateToTab = (navigation, name, params) =>
  navigation.navigate(TABS_ROUTE, { screen: name, params }, { pop: true });
