import { randomUUID } from 'node:crypto';

import { findPinCodeArea } from '@kushal/domain/account/pinCodes.js';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';

import { createDevServerServices } from '../../dev/createDevServerServices.js';
import { DEV_APP_CONFIG, LOOPBACK_HOST } from '../../dev/environment.js';
import { App } from '../../src/App.js';
import { api } from '../../src/database/api.js';
import { routeRequested } from '../../src/reducers/runtime.js';
import { areaChanged, languageChanged, onboardingCompleted } from '../../src/reducers/settings.js';
import { createFirebaseServices } from '../../src/services/createFirebaseServices.js';
import { createAppStore } from '../../src/store.js';
import { closeFirebaseServices } from './closeFirebaseServices.js';
import { createFakeDeviceServices } from './createFakeDeviceServices.js';
import { createServerDriver } from './createServerDriver.js';
import { getClientPorts } from './firestoreRelay.js';
import { trackTimeouts } from './trackTimeouts.js';

/** A busy test machine must not look like an unreachable server. */
const TEST_TIMEOUTS = { readMs: 40000, callMs: 60000 };

/**
 * Runs the whole app against the emulators' shared, seeded database. Returns `server`, which
 * arranges and inspects that database, and `renderApp`.
 */
export const setUpClient = () => {
  const server = createServerDriver(createDevServerServices());
  const clearTimeouts = trackTimeouts();
  let stopFunctions = [];

  /**
   * Starts the app and resolves to `{ services, store, openRoute, stop, restart }`.
   *
   * `user` (`{ id, role }`) is signed in, and `route` (`{ name, params }`) is opened. `device`
   * holds the fake device services, and `overrides` replaces any service.
   */
  const renderApp = async (options = {}) => {
    const {
      user,
      route,
      language,
      isOnboarded = true,
      pinCode = '700019',
      device = createFakeDeviceServices(),
      ports = getClientPorts(),
      overrides,
    } = options;
    const services = {
      config: DEV_APP_CONFIG,
      ...createFirebaseServices({
        firebaseConfig: DEV_APP_CONFIG.firebase,
        persistence: inMemoryPersistence,
        emulators: { host: LOOPBACK_HOST, ports },
        appName: randomUUID(),
        timeouts: TEST_TIMEOUTS,
      }),
      ...device,
      ...overrides,
    };
    const { store, persistor, rehydration } = createAppStore(services);
    await rehydration;

    if (language) store.dispatch(languageChanged(language));
    if (isOnboarded && pinCode) store.dispatch(areaChanged(findPinCodeArea(pinCode)));
    if (isOnboarded) store.dispatch(onboardingCompleted());
    if (user) {
      const token = await server.services.auth.createCustomToken(user.id, { role: user.role });
      await signInWithCustomToken(services.auth, token);
    }

    const { unmount } = render(<App services={services} store={store} persistor={persistor} />);
    const stop = async () => {
      stopFunctions = stopFunctions.filter(stopFunction => stopFunction !== stop);
      unmount();
      await persistor.flush();
      persistor.pause();
      store.dispatch(api.util.resetApiState());
      await closeFirebaseServices(services);
      // Redux Toolkit notifies its subscribers in the next frame, which must precede the teardown.
      await new Promise(requestAnimationFrame);
    };
    stopFunctions.push(stop);

    await waitFor(() => {
      expect(screen.root).toBeDefined();
      expect(store.getState().session.user?.id).toBe(user?.id);
    });
    const openRoute = (name, params) =>
      act(async () => {
        store.dispatch(routeRequested({ name, params }));
      });
    if (route) await openRoute(route.name, route.params);

    return {
      services,
      store,
      openRoute,
      stop,
      /** Closes the app and starts it again on the same device, with `nextOptions` applied. */
      restart: async nextOptions => {
        await stop();
        return renderApp({ user, device, ports, overrides, isOnboarded: false, ...nextOptions });
      },
    };
  };

  afterEach(() => Promise.all(stopFunctions.map(stop => stop())));
  afterAll(() => server.services.firestore.terminate().then(clearTimeouts));

  return { server, renderApp };
};
