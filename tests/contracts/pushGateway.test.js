import { waitFor } from '@testing-library/react-native';

import { createMemoryPushGateway } from '../../dev/standIns/createMemoryPushGateway.js';
import { setUpClient } from '../support/setUpClient.js';

const { server, renderApp } = setUpClient();

const payload = {
  area: 'orders',
  type: 'order_packed',
  params: { number: 'K-1' },
  route: { name: 'Orders' },
};

const createFirestoreGateway = async user => {
  const { services } = await renderApp({ user });
  return { ...server.services.pushGateway, ...services.pushGateway };
};

describe.each([
  ['in memory', createMemoryPushGateway],
  ['Firestore', createFirestoreGateway],
])('the %s PushGateway', (name, createGateway) => {
  /** Registration is asynchronous, so this sends `payload` until one arrives. */
  const receiveFirstNotification = async (gateway, userId) => {
    const onNotification = jest.fn();
    const unregister = gateway.register(userId, onNotification);
    await waitFor(
      async () => {
        await gateway.send(userId, payload);
        expect(onNotification).toHaveBeenCalled();
      },
      { interval: 300 }
    );
    unregister();
    return onNotification.mock.calls[0][0];
  };

  test('delivers a payload to its registered user', async () => {
    const user = await server.createUser();

    expect(await receiveFirstNotification(await createGateway(user), user.id)).toMatchObject(
      payload
    );
  });

  test('does not deliver what was sent before the registration', async () => {
    const user = await server.createUser();
    const gateway = await createGateway(user);
    await gateway.send(user.id, { ...payload, type: 'order_placed' });

    expect(await receiveFirstNotification(gateway, user.id)).toMatchObject({
      type: 'order_packed',
    });
  });
});
