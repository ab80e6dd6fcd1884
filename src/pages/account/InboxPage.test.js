import { screen, waitFor } from '@testing-library/react-native';

import { createMemoryPushGateway } from '../../../dev/standIns/createMemoryPushGateway.js';
import { pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { ACCOUNT_ROUTES } from '../../routes/account.js';

const { server, renderApp } = setUpClient();

const notification = {
  area: 'orders',
  type: 'order_packed',
  params: { number: 'K-1' },
  route: { name: ACCOUNT_ROUTES.HELP },
};

const renderWithNotification = async options => {
  const user = await server.createUser();
  await server.services.pushGateway.send(user.id, notification);
  await renderApp({ user, ...options });
  return user;
};

test('opening the inbox from the bell marks its entries as read', async () => {
  const user = await renderWithNotification();

  await pressControl('Notifications, 1 unread');

  await waitFor(async () => {
    expect(await server.listOwnDocuments('notifications', user.id)).toMatchObject([
      { readAt: expect.any(Number) },
    ]);
  });
});

test('an entry opens its screen', async () => {
  await renderWithNotification({ route: { name: ACCOUNT_ROUTES.INBOX } });

  await pressControl(/Order K-1 is packed/);

  expect(await screen.findByText('Common questions')).toBeOnTheScreen();
});

test('an entry is in the language of the recipient', async () => {
  await renderWithNotification({ route: { name: ACCOUNT_ROUTES.INBOX }, language: 'bn' });

  expect(await screen.findByText(/K-1/)).toHaveTextContent(/অর্ডার/);
});

test("shows a system notification for the pharmacy's action and not for the user's own", async () => {
  const user = await server.createUser();
  const pushGateway = createMemoryPushGateway();
  const { services } = await renderApp({ user, overrides: { pushGateway } });
  const displayNow = jest.spyOn(services.notificationScheduler, 'displayNow');

  await pushGateway.send(user.id, { ...notification, type: 'order_placed' });
  await pushGateway.send(user.id, notification);

  expect(displayNow.mock.calls).toMatchObject([[{ body: 'Order K-1 is packed.' }]]);
});
