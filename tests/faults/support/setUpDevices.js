import { randomUUID } from 'node:crypto';

import { findPinCodeArea } from '@kushal/domain/account/pinCodes.js';
import { render } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';

import { createDevServerServices } from '../../../dev/createDevServerServices.js';
import { DEV_APP_CONFIG, LOOPBACK_HOST } from '../../../dev/environment.js';
import { runTasks } from '../../../src/actions/runTasks.js';
import { App } from '../../../src/App.js';
import { createAuthStorage } from '../../../src/authentication/createAuthStorage.js';
import { watchSession } from '../../../src/authentication/watchSession.js';
import { api } from '../../../src/database/api.js';
import { areaChanged, onboardingCompleted } from '../../../src/reducers/settings.js';
import { selectUserId } from '../../../src/selectors/session.js';
import { createFirebaseServices } from '../../../src/services/createFirebaseServices.js';
import { createAppStore } from '../../../src/store.js';
import { closeFirebaseServices } from '../../support/closeFirebaseServices.js';
import { createFakeDeviceServices } from '../../support/createFakeDeviceServices.js';
import { createServerDriver } from '../../support/createServerDriver.js';
import { trackTimeouts } from '../../support/trackTimeouts.js';
import { createAuthPersistence } from './createAuthPersistence.js';
import { waitForAssertion } from './waitForAssertion.js';

/** A busy test machine must not look like an unreachable server. */
export const LONG_TIMEOUTS = { readMs: 60000, callMs: 60000 };

/** Returns `storage` with writes that have no effect once `isKilled()` is true. */
const guardStorage = (storage, isKilled) => ({
  ...storage,
  setItem: async (key, value) => isKilled() || storage.setItem(key, value),
  removeItem: async key => isKilled() || storage.removeItem(key),
});

/**
 * Like `setUpClient`, for tests in which the network fails or the process is killed. A device keeps
 * its storage and its sign-in between launches.
 */
export const setUpDevices = () => {
  const server = createServerDriver(createDevServerServices());
  const clearTimeouts = trackTimeouts();
  const killFunctions = new Set();

  /**
   * Starts the app on `device` behind `proxy`, and resolves to `{ services, store, persistor,
   * renderScreens, kill }`. `kill` stops the proxy too, and the app then stores and reports nothing.
   * `timeouts` can be changed while the app runs.
   */
  const launchApp = async ({ device, proxy, timeouts = LONG_TIMEOUTS, hasScreens = false }) => {
    let isKilled = false;
    const storage = guardStorage(device.storage, () => isKilled);
    const firebaseServices = createFirebaseServices({
      firebaseConfig: DEV_APP_CONFIG.firebase,
      persistence: createAuthPersistence(createAuthStorage(storage)),
      emulators: { host: LOOPBACK_HOST, ports: proxy.ports },
      appName: randomUUID(),
      timeouts,
    });
    const services = {
      ...firebaseServices,
      ...device,
      config: DEV_APP_CONFIG,
      crashReporter: {
        ...device.crashReporter,
        reportError: jest.fn(error => isKilled || device.crashReporter.reportError(error)),
      },
      storage,
    };
    const { store, persistor, rehydration } = createAppStore(services);
    await rehydration;

    // App starts the same tasks itself.
    let stopFunctions = hasScreens ? [] : [runTasks(), watchSession()].map(store.dispatch);
    const renderScreens = () => {
      stopFunctions.forEach(stop => stop());
      const { unmount } = render(<App services={services} store={store} persistor={persistor} />);
      stopFunctions = [unmount];
    };
    if (hasScreens) renderScreens();

    const kill = async () => {
      isKilled = true;
      killFunctions.delete(kill);
      proxy.stop();
      stopFunctions.forEach(stop => stop());
      store.dispatch(api.util.resetApiState());
      await closeFirebaseServices(services);
    };
    killFunctions.add(kill);
    return { services, store, persistor, renderScreens, kill };
  };

  /** Like `launchApp` on a new device, where it completes onboarding and signs `user` in. */
  const installApp = async ({ user, device = createFakeDeviceServices(), ...options }) => {
    const app = await launchApp({ device, ...options });
    app.store.dispatch(areaChanged(findPinCodeArea('700019')));
    app.store.dispatch(onboardingCompleted());
    if (user) {
      const token = await server.services.auth.createCustomToken(user.id, { role: user.role });
      await signInWithCustomToken(app.services.auth, token);
      await waitForAssertion(() => expect(selectUserId(app.store.getState())).toBe(user.id));
    }
    await app.persistor.flush();
    return { ...app, device };
  };

  afterEach(() => {
    jest.useRealTimers();
    return Promise.all([...killFunctions].map(kill => kill()));
  });
  afterAll(() => server.services.firestore.terminate().then(clearTimeouts));

  return { server, installApp, launchApp };
};
