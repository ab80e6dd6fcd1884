import { createHmac } from 'node:crypto';

import { DomainError } from '@kushal/domain/common/DomainError.js';
import { SECOND_MS } from '@kushal/domain/common/time.js';
import { getRoomClosingTime, getRoomState } from '@kushal/domain/video/room.js';

import { requireDocument } from '../common/documents.js';

/** Issues a credential in the TURN REST API's format, which coturn's `use-auth-secret` accepts. */
const buildTurnServer = ({ urls, secret }, appointment) => {
  const username = `${Math.floor(getRoomClosingTime(appointment) / SECOND_MS)}:${appointment.id}`;
  return {
    urls,
    username,
    credential: createHmac('sha1', secret).update(username).digest('base64'),
  };
};

/**
 * Returns the ICE servers for a participant, and `opensInMs` by the server's clock, so that a phone
 * with a wrong clock still joins on time.
 */
export const joinVideoVisit = async ({ caller, data }, { firestore, clock, config }) => {
  const appointment = await requireDocument(firestore.doc(`appointments/${data.appointmentId}`));
  const isDoctor = caller.id === appointment.doctorId && caller.role === 'doctor';
  if (!isDoctor && caller.id !== appointment.userId) throw new DomainError('not_found');

  const now = clock.now();
  const roomState = getRoomState(appointment, now);
  if (roomState === 'early') throw new DomainError('room_not_open');
  if (roomState === 'closed') throw new DomainError('room_closed');

  const iceServers = [];
  if (config.stunUrls.length > 0) iceServers.push({ urls: config.stunUrls });
  if (config.turn) iceServers.push(buildTurnServer(config.turn, appointment));
  return { iceServers, opensInMs: Math.max(0, appointment.start - now) };
};
