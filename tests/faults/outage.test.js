import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveProfile } from '../../src/actions/account.js';
import { routeRequested } from '../../src/reducers/runtime.js';
import { ORDER_ROUTES } from '../../src/routes/orders.js';
import { TIP_ROUTES } from '../../src/routes/tips.js';
import { selectUserId } from '../../src/selectors/session.js';
import { LONG_TIMEOUTS, setUpDevices } from './support/setUpDevices.js';
import { waitForEmptyOutbox } from './support/waitForEmptyOutbox.js';
import { startFaultProxy } from './support/startFaultProxy.js';
import { startOutageProxy } from './support/startOutageProxy.js';

const { server, installApp, launchApp } = setUpDevices();

const UNREACHABLE_TEXT = /Cannot connect/;
const PROFILE = { name: 'Baba', dob: null, relation: 'parent', sex: null };

const queryRetryButton = () => screen.queryByRole('button', { name: 'Try again' });

describe('when the phone has a network and the server is lost', () => {
  // Streams fail, not connections: Node's gRPC adds a backoff for those that a phone does not have.
  const openOrdersAndLoseServer = async () => {
    let fault = null;
    const [user, proxy] = await Promise.all([server.createUser(), startFaultProxy(() => fault)]);
    const { store, device } = await installApp({ user, proxy, hasScreens: true });
    const openRoute = name => act(async () => store.dispatch(routeRequested({ name })));
    await openRoute(ORDER_ROUTES.ORDERS);
    await screen.findByText('No orders yet');

    fault = { type: 'drop' };
    proxy.closeConnections();
    await screen.findByText(UNREACHABLE_TEXT);
    const restoreServer = () => {
      fault = null;
    };
    return { device, openRoute, restoreServer };
  };

  const openUncachedScreen = async ({ openRoute }) => {
    await openRoute(TIP_ROUTES.TIPS);
    await waitFor(() => expect(queryRetryButton()).toBeOnTheScreen());
  };

  const waitForContent = () =>
    waitFor(() => {
      expect(queryRetryButton()).not.toBeOnTheScreen();
      expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
    });

  test('a notice says so until the server is back', async () => {
    const { restoreServer } = await openOrdersAndLoseServer();

    restoreServer();

    await waitFor(() => expect(screen.queryByText(UNREACHABLE_TEXT)).not.toBeOnTheScreen());
  });

  test('the first retry after its return succeeds', async () => {
    const app = await openOrdersAndLoseServer();
    await openUncachedScreen(app);

    app.restoreServer();
    fireEvent.press(queryRetryButton());

    await waitForContent();
  });

  test('a screen that failed loads when the phone reconnects', async () => {
    const app = await openOrdersAndLoseServer();
    await openUncachedScreen(app);
    act(() => app.device.networkMonitor.setOnline(false));

    app.restoreServer();
    act(() => app.device.networkMonitor.setOnline(true));

    await waitForContent();
  });
});

describe.each(['refusing', 'silent'])('after a cold start with a %s server', mode => {
  const restartInOutage = async () => {
    const user = await server.createUser();
    const { device, kill } = await installApp({ user, proxy: await startOutageProxy() });
    await kill();
    const proxy = await startOutageProxy();
    proxy.setMode(mode);
    const timeouts = { ...LONG_TIMEOUTS, readMs: 200 };
    return { ...(await launchApp({ device, proxy, timeouts, hasScreens: true })), proxy, user };
  };

  test('the user stays signed in and a new change is shown as waiting', async () => {
    const { store, user } = await restartInOutage();

    await store.dispatch(saveProfile(PROFILE));

    expect(await screen.findByText(/1 change is waiting to be sent/)).toBeOnTheScreen();
    expect(selectUserId(store.getState())).toBe(user.id);
  });

  test('a change arrives once when the server is back', async () => {
    const { store, user, proxy } = await restartInOutage();
    await store.dispatch(saveProfile(PROFILE));
    await screen.findByText(/1 change is waiting to be sent/);

    proxy.setMode('forwarding');
    await waitForEmptyOutbox(store);

    expect(await server.listOwnDocuments('profiles', user.id)).toHaveLength(2);
  });
});
