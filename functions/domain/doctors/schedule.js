import { addDays, getKolkataDate, isCalendarDate, MINUTE_MS } from '../common/time.js';
import {
  doIntervalsOverlap,
  getSlotInterval,
  listDates,
  listLeaveIntervals,
  listSessions,
} from './generateSlots.js';
import { PAEDIATRICIAN } from './specializations.js';

export const EMPTY_SCHEDULE = { template: [], exceptions: [] };
export const SLOT_DURATIONS_MIN = [10, 15, 20, 30, 45, 60];
export const MAX_SLOTS_PER_DAY = 100;

/** A template repeats weekly, so any seven dates cover all of its sessions. */
const REFERENCE_WEEK = listDates('2024-01-07', 7);

const countSlots = ({ start, end, durationMin }) =>
  Math.floor((end - start) / (durationMin * MINUTE_MS));

const findDayError = (schedule, date) => {
  const sessions = listSessions(schedule, date);
  if (sessions.some(({ startTime, endTime, emergency }) => endTime < startTime && !emergency)) {
    return 'session_ends_before_start';
  }
  if (sessions.some(session => countSlots(session) === 0)) return 'session_too_short';

  const nearbySessions = [
    ...listSessions(schedule, addDays(date, -1)),
    ...sessions,
    ...listSessions(schedule, addDays(date, 1)),
  ];
  const hasOverlap = sessions.some(session =>
    nearbySessions.some(other => other !== session && doIntervalsOverlap(session, other))
  );
  if (hasOverlap) return 'sessions_overlap';

  const slotCount = sessions.reduce((total, session) => total + countSlots(session), 0);
  return slotCount > MAX_SLOTS_PER_DAY ? 'too_many_slots' : null;
};

/** Returns the reason for which a doctor of `specialization` cannot save `schedule`, or null. */
export const findScheduleError = (schedule, specialization) => {
  const { template, exceptions } = schedule;
  if (!exceptions.every(({ date, endDate = date }) => [date, endDate].every(isCalendarDate))) {
    return 'invalid_date';
  }
  if (listLeaveIntervals(exceptions).some(({ start, end }) => end <= start)) {
    return 'leave_ends_before_start';
  }
  const hasEmergencySession = [...template, ...exceptions].some(({ emergency }) => emergency);
  if (hasEmergencySession && specialization !== PAEDIATRICIAN) return 'paediatricians_only';

  const dates = [...REFERENCE_WEEK, ...exceptions.map(({ date }) => date)];
  return dates.map(date => findDayError(schedule, date)).find(Boolean) ?? null;
};

/** Returns whether the doctor works, in the appointment's mode, for its whole duration. */
export const isWithinSchedule = (appointment, schedule) => {
  const interval = getSlotInterval(appointment);
  const date = getKolkataDate(appointment.start);
  const isInSession = [addDays(date, -1), date]
    .flatMap(sessionDate => listSessions(schedule, sessionDate))
    .some(
      ({ start, end, mode }) =>
        mode === appointment.mode && start <= interval.start && interval.end <= end
    );
  const isOnLeave = listLeaveIntervals(schedule.exceptions).some(leave =>
    doIntervalsOverlap(leave, interval)
  );
  return isInSession && !isOnLeave;
};

/** Keeps yesterday's exceptions, because an overnight session may still be running. */
export const removeExpiredExceptions = (exceptions, now) => {
  const yesterday = addDays(getKolkataDate(now), -1);
  return exceptions.filter(({ date, endDate = date }) => endDate >= yesterday);
};
