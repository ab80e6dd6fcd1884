import { HOUR_MS, MINUTE_MS } from '../common/time.js';

const WAITING_ROOM_MS = 15 * MINUTE_MS;

/** A doctor can run late, so a room stays open after its slot ends. The rules repeat this value. */
const OVERRUN_MS = HOUR_MS;

export const getRoomClosingTime = ({ start, durationMin }) =>
  start + durationMin * MINUTE_MS + OVERRUN_MS;

/** Returns 'early', 'waiting', 'open' or 'closed'. Signalling is allowed only while 'open'. */
export const getRoomState = (appointment, now) => {
  const { mode, status, start } = appointment;
  if (mode !== 'video' || status !== 'confirmed') return 'closed';
  if (now >= getRoomClosingTime(appointment)) return 'closed';
  if (now >= start) return 'open';
  return now >= start - WAITING_ROOM_MS ? 'waiting' : 'early';
};

export const canJoinVideoVisit = (appointment, now) =>
  ['waiting', 'open'].includes(getRoomState(appointment, now));

export const buildSignalId = (appointmentId, userId) => `${appointmentId}_${userId}`;
