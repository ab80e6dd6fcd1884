import { once } from 'node:events';
import net from 'node:net';

import { LOOPBACK_HOST } from '../../../dev/environment.js';
import { createHttpSmsGateway } from '../../../functions/src/services/createHttpSmsGateway.js';
import { createSmtpMailer } from '../../../functions/src/services/createSmtpMailer.js';
import { setUpOrders } from '../../support/setUpOrders.js';

const server = setUpOrders();

const PHONE = '+919830000001';

const CONNECTION_HANDLERS = {
  resets: socket => socket.resetAndDestroy(),
  ignores: socket => socket.on('error', () => {}).resume(),
};

const cancelAsOperator = order =>
  server.callAsOperator('cancelOrderAsOperator', order, { note: 'Damaged strip' });

const setPatientPhone = () => server.updateDocument('users/patient', { phone: PHONE });

describe.each(Object.keys(CONNECTION_HANDLERS))('with a provider that %s connections', kind => {
  const provider = net.createServer(CONNECTION_HANDLERS[kind]);
  const getAddress = () => `${LOOPBACK_HOST}:${provider.address().port}`;

  const breakMailer = () => {
    server.services.mailer = createSmtpMailer({
      url: `smtp://${getAddress()}`,
      from: 'a@example.com',
    });
  };
  const breakSmsGateway = () => {
    server.services.smsGateway = createHttpSmsGateway({
      url: `http://${getAddress()}`,
      token: 't',
    });
  };

  beforeAll(() => once(provider.listen(0, LOOPBACK_HOST), 'listening'));
  afterAll(() => provider.close());

  test.each([
    ['e-mail', 'rina@example.com', breakMailer],
    ['SMS', PHONE, breakSmsGateway],
  ])('a sign-in code by %s fails, and can be requested again at once', async (...row) => {
    const [, identifier, breakProvider] = row;
    const requestCode = () =>
      server.call(null, 'requestSignInCode', { identifier, language: 'en' });
    const { mailer, smsGateway } = server.services;
    breakProvider();
    await expect(requestCode()).rejects.toMatchObject({ reason: 'code_not_sent' });
    Object.assign(server.services, { mailer, smsGateway });

    await requestCode();

    expect([...mailer.sentMails, ...smsGateway.sentMessages]).toMatchObject([{ to: identifier }]);
  });

  test('a cancellation is stored and reaches the inbox without e-mail', async () => {
    const order = await server.placeOrder();
    breakMailer();

    await cancelAsOperator(order);

    expect((await server.getOrder(order)).status).toBe('cancelled');
    expect(server.listNotificationTypes()).toContain('order_cancelled');
  });

  test('an urgent text goes by e-mail when its SMS fails', async () => {
    const [order] = await Promise.all([server.placeOrder(), setPatientPhone()]);
    breakSmsGateway();

    await cancelAsOperator(order);

    expect(server.services.mailer.sentMails).toMatchObject([{ to: 'patient@example.com' }]);
  });
});

describe('when the inbox cannot be written', () => {
  beforeEach(() => {
    server.services.pushGateway.send = () => Promise.reject(new Error('Unavailable'));
  });

  test('an order is placed and acknowledged', async () => {
    const order = await server.placeOrder();

    expect(await server.listDocuments('orders')).toEqual([order]);
  });

  test('an urgent text is still sent', async () => {
    const [order] = await Promise.all([server.placeOrder(), setPatientPhone()]);

    await cancelAsOperator(order);

    expect(server.services.smsGateway.sentMessages).toMatchObject([{ to: PHONE }]);
  });
});
