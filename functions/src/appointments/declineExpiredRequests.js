import {
  AUTO_DECLINE_OFFSET_MS,
  isRequestExpired,
} from '@kushal/domain/appointments/appointmentRules.js';

import { processEach } from '../common/processEach.js';
import { transitionAppointment } from './transitionAppointment.js';

const REQUESTS_PER_RUN = 200;

/** Declines the requests that are unanswered 30 minutes before their start. */
export const declineExpiredRequests = async services => {
  const now = services.clock.now();
  const { docs } = await services.firestore
    .collection('appointments')
    .where('status', '==', 'requested')
    .where('start', '<=', now + AUTO_DECLINE_OFFSET_MS)
    .limit(REQUESTS_PER_RUN)
    .select()
    .get();
  const getChange = appointment =>
    isRequestExpired(appointment, now) ? { status: 'declined', changedBy: 'system' } : null;
  await processEach(docs, ({ id }) => transitionAppointment(id, getChange, services), services);
};
