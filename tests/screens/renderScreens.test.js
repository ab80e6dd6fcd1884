import { format } from 'node:util';

import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { LOGINS } from '../../dev/logins.js';
import { i18n } from '../../src/localization/i18n.js';
import { SCREENS } from '../../src/navigation/screenTable.js';
import { TAB_ICONS_BY_ROLE } from '../../src/navigation/tabTable.js';
import { ACCOUNT_ROUTES } from '../../src/routes/account.js';
import { REMINDER_ROUTES } from '../../src/routes/reminders.js';
import { ErrorState } from '../../src/widgets/ErrorState.js';
import { Skeleton } from '../../src/widgets/Skeleton.js';
import { listScreenRoutes, ROLES } from '../support/screenRoutes.js';
import { setUpClient } from '../support/setUpClient.js';
import { listUnlabelledControls } from './listUnlabelledControls.js';

const { server, renderApp } = setUpClient();

const TEST_TIMEOUT_MS = 600000;

/** These pages replace or close themselves after their first render. */
const REDIRECTING_ROUTE_NAMES = [ACCOUNT_ROUTES.SIGN_IN, REMINDER_ROUTES.REFILL];

const loggedProblems = [];

const recordLog = (...values) => {
  const message = format(...values);
  if (!message.includes('not wrapped in act')) loggedProblems.push(message.slice(0, 500));
};

beforeAll(() => {
  jest.spyOn(console, 'warn').mockImplementation(recordLog);
  jest.spyOn(console, 'error').mockImplementation(recordLog);
  i18n.options.saveMissing = true;
  i18n.on('missingKey', (languages, namespace, key) => {
    loggedProblems.push(`missing translation ${namespace}:${key}`);
  });
});

const countElements = type => screen.UNSAFE_queryAllByType(type).length;

const isPageMissing = routeName =>
  !REDIRECTING_ROUTE_NAMES.includes(routeName) &&
  countElements(SCREENS.find(({ name }) => name === routeName).getComponent()) === 0;

const waitUntilLoaded = store =>
  waitFor(() => {
    const queries = Object.values(store.getState().api.queries);
    expect(queries.map(({ status }) => status)).not.toContain('pending');
    expect(countElements(Skeleton)).toBe(0);
  });

/** Waits for the open page, and describes what went wrong since the previous call. */
const collectProblems = async store => {
  await waitUntilLoaded(store);
  const errorStates = screen.UNSAFE_queryAllByType(ErrorState);
  return [
    ...new Set(loggedProblems.splice(0)),
    ...errorStates.map(({ props }) => `error state ${props.error.reason}`),
    ...listUnlabelledControls(),
  ];
};

describe(`on ${Platform.OS}, with no warning, missing translation or unlabelled control`, () => {
  test.each(ROLES)(
    'each screen of the %s role renders',
    async role => {
      const { store, openRoute } = await renderApp({ user: LOGINS[role] });
      const [firstTabName] = Object.keys(TAB_ICONS_BY_ROLE[role]);
      const problems = [];

      for (const { name, params } of await listScreenRoutes(role, server)) {
        await openRoute(firstTabName);
        await openRoute(name, params);
        problems.push(...(await collectProblems(store)).map(problem => `${name}: ${problem}`));
        if (isPageMissing(name)) problems.push(`${name}: not mounted`);
      }

      expect(problems).toEqual([]);
    },
    TEST_TIMEOUT_MS
  );

  test('onboarding renders', async () => {
    const { store } = await renderApp({ isOnboarded: false });

    expect(await collectProblems(store)).toEqual([]);
  });

  test('sign-in renders', async () => {
    const { store } = await renderApp({ route: { name: ACCOUNT_ROUTES.SIGN_IN } });

    expect(await collectProblems(store)).toEqual([]);
  });
});
