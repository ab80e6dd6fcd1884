import { randomInt, randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { getPorts } from '../../../dev/environment.js';
import { getSmsMailAddress } from '../../../dev/standIns/createMailSmsGateway.js';
import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { readLatestCode } from '../../../tests/support/readLatestCode.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { ACCOUNT_ROUTES } from '../../routes/account.js';
import { formatPhoneNumber } from '../../utilities/formatPhoneNumber.js';

const { server, renderApp } = setUpClient();

const route = { name: ACCOUNT_ROUTES.ADDRESSES };

const requestEmailCode = async email => {
  await pressControl('E-mail', 'tab');
  await enterText('E-mail address', email);
  await pressControl('Send code');
};

const submitCode = async getCode => {
  await screen.findByLabelText('6-digit code');
  await enterText('6-digit code', await getCode());
  await pressControl('Continue');
};

test('a new user signs in, consents and reaches the screen that they opened', async () => {
  const email = `${randomUUID()}@example.com`;
  await renderApp({ route });

  await requestEmailCode(email);
  await submitCode(() => readLatestCode(email));
  await enterText('Your name', 'Rina Das');
  await pressControl('Agree and continue');

  expect(await screen.findByText('Where should we deliver?')).toBeOnTheScreen();
});

test('a returning user signs in by SMS without the privacy notice', async () => {
  const digits = `98${randomInt(1e7, 1e8)}`;
  await server.createUser({ phone: `+91${digits}` });
  await renderApp({ route });

  await enterText('Mobile number', `0${digits}`);
  await pressControl('Send code');
  await submitCode(() => readLatestCode(getSmsMailAddress(`+91${digits}`)));

  expect(await screen.findByText('Where should we deliver?')).toBeOnTheScreen();
});

test('a wrong code shows an error', async () => {
  const email = `${randomUUID()}@example.com`;
  await renderApp({ route });

  await requestEmailCode(email);
  await submitCode(async () => ((await readLatestCode(email)) === '000000' ? '000001' : '000000'));

  expect(
    await screen.findByText('That code is not right. Check it and try again.')
  ).toBeOnTheScreen();
});

test('an unreachable server offers Try again', async () => {
  const { functions, ...ports } = getPorts();
  // The Metro port of a test run has no server.
  await renderApp({ route, ports: { ...ports, functions: ports.metro } });

  await requestEmailCode('rina@example.com');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a second identifier is added with its code', async () => {
  const digits = `98${randomInt(1e7, 1e8)}`;
  await renderApp({
    user: await server.createUser(),
    route: { name: ACCOUNT_ROUTES.SIGN_IN_METHODS },
  });

  await pressControl('Add a mobile number');
  await enterText('Mobile number', digits);
  await pressControl('Send code');
  await submitCode(() => readLatestCode(getSmsMailAddress(`+91${digits}`)));

  expect(await screen.findByText(formatPhoneNumber(`+91${digits}`))).toBeOnTheScreen();
});
