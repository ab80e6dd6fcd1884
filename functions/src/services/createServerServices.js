import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { createFirestorePushGateway } from './createFirestorePushGateway.js';

/** Builds the `services` parameter of every handler. `smsGateway` is null when SMS is off. */
export const createServerServices = ({ app, config, mailer, smsGateway, clock = Date }) => {
  const firestore = getFirestore(app);
  const pushGateway = createFirestorePushGateway({ firestore, clock });
  return { auth: getAuth(app), firestore, clock, config, logger, mailer, smsGateway, pushGateway };
};
