import { notifyUser } from '../../../functions/src/common/notifyUser.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();

const notification = { area: 'orders', type: 'packed', route: { name: 'Orders' } };
const urgentNotification = {
  ...notification,
  urgentText: { en: 'English', bn: 'বাংলা', hi: 'हिन्दी' },
};

test('an ordinary notification goes only to the inbox', async () => {
  const { id } = await server.createUser();

  await notifyUser(id, notification, server.services);

  expect(server.services.pushGateway.sentNotifications).toMatchObject([
    { userId: id, type: 'packed' },
  ]);
  expect(server.services.mailer.sentMails).toEqual([]);
});

test('an urgent notification goes by SMS in the language of the recipient', async () => {
  await server.writeDocuments({ 'users/rina': { phone: '+919830000000', language: 'bn' } });

  await notifyUser('rina', urgentNotification, server.services);

  expect(server.services.smsGateway.sentMessages).toEqual([{ to: '+919830000000', text: 'বাংলা' }]);
});

test('an urgent notification goes by e-mail to a user without a phone', async () => {
  const { id, email } = await server.createUser();

  await notifyUser(id, urgentNotification, server.services);

  expect(server.services.mailer.sentMails).toMatchObject([{ to: email, text: 'English' }]);
});

test('a failed SMS still reaches the inbox and does not throw', async () => {
  const { id } = await server.createUser({ phone: '+919830000000' });
  server.services.smsGateway.sendMessage.mockRejectedValue(new Error('Gateway unavailable'));

  await notifyUser(id, urgentNotification, server.services);

  expect(server.services.pushGateway.sentNotifications).toHaveLength(1);
});

test('marks only the caller’s notifications as read', async () => {
  const user = await server.createUser();
  await server.writeDocuments({
    'notifications/own': { userId: user.id, readAt: null },
    'notifications/other': { userId: 'other', readAt: null },
  });

  await server.call(user, 'markNotificationsRead');

  expect(await server.listDocuments('notifications')).toMatchObject([
    { id: 'other', readAt: null },
    { id: 'own', readAt: expect.any(Number) },
  ]);
});
