import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/v2/core';

import { createFunctions } from './src/createFunctions.js';
import { createHttpSmsGateway } from './src/services/createHttpSmsGateway.js';
import { createServerServices } from './src/services/createServerServices.js';
import { createSmtpMailer } from './src/services/createSmtpMailer.js';
import { readServerConfig } from './src/services/readServerConfig.js';

let services;

onInit(() => {
  const config = readServerConfig(process.env);
  services = createServerServices({
    app: initializeApp(),
    config,
    mailer: createSmtpMailer(config.smtp),
    smsGateway: config.sms && createHttpSmsGateway(config.sms),
  });
});

export const { api, jobs, triggers } = createFunctions({
  getServices: () => services,
  secrets: ['SIGN_IN_SECRET', 'SMTP_URL', 'SMS_TOKEN', 'TURN_SECRET'],
});
