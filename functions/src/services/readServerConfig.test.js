import { readServerConfig } from './readServerConfig.js';

const environment = {
  SIGN_IN_SECRET: 'secret',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'a@example.com',
  UPI_ADDRESS: 'kushal@example',
  UPI_NAME: 'Kushal',
};

test('names a missing setting', () => {
  expect(() => readServerConfig({ ...environment, UPI_ADDRESS: '' })).toThrow('UPI_ADDRESS');
});

test('has no SMS gateway and no ICE server by default', () => {
  expect(readServerConfig(environment)).toMatchObject({ sms: null, stunUrls: [], turn: null });
});
