import { act, screen } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';

import { LOGINS, SAMPLE_IDS } from '../../dev/logins.js';
import { api } from '../../src/database/api.js';
import { recordsApi } from '../../src/database/records/recordsApi.js';
import { videoApi } from '../../src/database/video/videoApi.js';
import { listTabRoles, TAB_ICONS_BY_ROLE } from '../../src/navigation/tabTable.js';
import { routeRequested } from '../../src/reducers/runtime.js';
import { TIMEOUTS } from '../../src/services/createFirebaseServices.js';
import { listScreenNames, ROLES } from '../support/screenRoutes.js';
import { LONG_TIMEOUTS, setUpDevices } from './support/setUpDevices.js';
import { startOutageProxy } from './support/startOutageProxy.js';

const { server, installApp, launchApp } = setUpDevices();

const DEADLINE_MS = 10000;
const STEP_MS = 1000;
const TEST_TIMEOUT_MS = 600000;

/** The params of every route together. With an id, a form must first load what it edits. */
const buildParams = async () => ({
  ...Object.fromEntries(
    [
      'appointmentId',
      'articleId',
      'doctorId',
      'facilityId',
      'orderId',
      'productId',
      'profileId',
      'recordId',
      'reminderId',
      'requestId',
      'testId',
      'testKey',
      'tipId',
    ].map(name => [name, `uncached-${name}`])
  ),
  addressId: SAMPLE_IDS.address,
  order: await server.getDocument('orders/sample-order-confirmed'),
  language: 'en',
  mode: 'clinic',
  name: 'Blood sugar',
  patientName: 'Rina Das',
  query: 'telvora',
  start: Date.now(),
  test: 'Blood sugar',
});

const installFakeTimers = () =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const startConnected = async user => {
  const proxy = await startOutageProxy();
  const timeouts = { ...LONG_TIMEOUTS };
  return { ...(await installApp({ user, proxy, timeouts })), proxy };
};

/** Firestore still counts itself as online, so only the app's own timeouts end a read. */
const startAndLoseServer = async (user, mode) => {
  const app = await startConnected(user);
  app.proxy.setMode(mode);
  installFakeTimers();
  Object.assign(app.services.timeouts, TIMEOUTS);
  app.store.dispatch(api.util.resetApiState());
  app.renderScreens();
  return app;
};

/** Firebase Auth first tries to reload the stored user, and Firestore waits for it. */
const startWithoutServer = async (user, mode) => {
  const { device, kill } = await startConnected(user);
  await kill();
  const proxy = await startOutageProxy();
  proxy.setMode(mode);
  installFakeTimers();
  const launch = launchApp({ device, proxy, timeouts: TIMEOUTS, hasScreens: true });
  await jest.advanceTimersByTimeAsync(0);
  return launch;
};

const isLoading = () =>
  screen.queryAllByRole('progressbar', { name: 'Loading' }).length > 0 ||
  screen.UNSAFE_queryAllByType(ActivityIndicator).length > 0;

describe.each([
  ['goes silent', startAndLoseServer, 'silent'],
  ['refuses connections from a cold start', startWithoutServer, 'refusing'],
  ['is silent from a cold start', startWithoutServer, 'silent'],
])('when the server %s', (description, startApp, mode) => {
  test.each(ROLES)(
    'no %s screen is loading after 10 seconds',
    async role => {
      const params = await buildParams();
      const { store, services } = await startApp(LOGINS[role], mode);
      const [firstTabName] = Object.keys(TAB_ICONS_BY_ROLE[role]);
      const openRoute = route => act(async () => store.dispatch(routeRequested(route)));
      const loadingScreenNames = [];

      for (const name of listScreenNames(role)) {
        await openRoute({ name: firstTabName });
        await openRoute({ name, params: listTabRoles(name).length > 0 ? undefined : params });
        for (let elapsedMs = 0; elapsedMs < DEADLINE_MS; elapsedMs += STEP_MS) {
          await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
        }
        expect(services.crashReporter.reportError.mock.calls).toEqual([]);
        if (isLoading()) loadingScreenNames.push(name);
      }

      expect(loadingScreenNames).toEqual([]);
    },
    TEST_TIMEOUT_MS
  );
});

// These requests start only when their screen already shows a cached record or appointment.
test.each([
  ['a file', recordsApi.endpoints.getFileUrl],
  ['a video room', videoApi.endpoints.joinVideoVisit],
])('the request for %s fails within 10 seconds when the server goes silent', async (...row) => {
  const [, endpoint] = row;
  const { store } = await startAndLoseServer(LOGINS.patient, 'silent');

  store.dispatch(endpoint.initiate('uncached'));
  await act(() => jest.advanceTimersByTimeAsync(DEADLINE_MS));

  expect(endpoint.select('uncached')(store.getState()).error?.reason).toBe('unreachable');
});
