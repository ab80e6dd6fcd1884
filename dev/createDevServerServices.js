import './disableMetadataServer.js';

import { initializeApp } from 'firebase-admin/app';

import { createServerServices } from '../functions/src/services/createServerServices.js';
import { createSmtpMailer } from '../functions/src/services/createSmtpMailer.js';
import { readServerConfig } from '../functions/src/services/readServerConfig.js';
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from './environment.js';
import { createMailSmsGateway } from './standIns/createMailSmsGateway.js';

/** Builds the server's services against the emulators and the local SMTP server. */
export const createDevServerServices = ({
  projectId = PROJECT_ID,
  ports = getPorts(),
  appName = projectId,
  clock,
} = {}) => {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;

  const config = readServerConfig({
    SIGN_IN_SECRET: 'development-secret',
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    MAIL_FROM: 'Kushal <no-reply@kushal.example>',
    UPI_ADDRESS: 'kushal@example',
    UPI_NAME: 'Kushal',
  });
  const mailer = createSmtpMailer(config.smtp);
  const app = initializeApp({ projectId, serviceAccountId: 'dev@kushal.example' }, appName);
  const smsGateway = createMailSmsGateway(mailer);
  return createServerServices({ app, config, mailer, smsGateway, clock });
};
