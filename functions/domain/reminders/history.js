import { groupBy } from '../common/groupBy.js';
import { HOUR_MS } from '../common/time.js';
import { buildDose, compareDoses, listScheduleDoses } from './doses.js';
import { HISTORY_DAY_COUNT } from './limits.js';
import { getLocalDay } from './localTime.js';

/** A dose can be answered this long before it is due, and counts as due for as long after. */
const DUE_WINDOW_MS = HOUR_MS;
/** An unanswered dose from late yesterday stays in today's list for this long. */
const CARRY_OVER_MS = 4 * HOUR_MS;

const getDoseStatus = ({ dueAt }, log, now) => {
  if (log && log.status !== 'snoozed') return log.status;
  if (log?.snoozedUntil > now) return 'snoozed';
  if (dueAt - now > DUE_WINDOW_MS) return 'upcoming';
  if (dueAt > now) return 'soon';
  return now - (log?.snoozedUntil ?? dueAt) <= DUE_WINDOW_MS ? 'due' : 'unanswered';
};

/** Returns the doses that were scheduled on `day`, or answered under a schedule edited since. */
const listDayEntries = ({ reminders, doseLogs, day, dayLogs, now }) =>
  reminders
    .flatMap(reminder => {
      const schedules = [...reminder.pastSchedules, ...(reminder.active ? [reminder] : [])];
      const scheduledDoses = schedules.flatMap(schedule =>
        listScheduleDoses(reminder, schedule, day)
      );
      const answeredDoses = dayLogs
        .filter(({ reminderId, status }) => reminderId === reminder.id && status !== 'snoozed')
        .map(({ time }) => buildDose(reminder, day, time));
      return groupBy([...scheduledDoses, ...answeredDoses], ({ id }) => id).map(([dose]) => dose);
    })
    .sort(compareDoses)
    .map(dose => {
      const log = doseLogs[dose.id] ?? null;
      return { ...dose, log, status: getDoseStatus(dose, log, now) };
    });

/**
 * Returns `{ date, weekday, doses }` for the last `dayCount` days, ending today. A dose's `status`
 * is taken, skipped, snoozed, upcoming, soon, due or unanswered.
 */
export const listDoseHistory = ({ reminders, doseLogs, now, dayCount = HISTORY_DAY_COUNT }) => {
  const logs = Object.values(doseLogs);
  return Array.from({ length: dayCount }, (_, index) => {
    const day = getLocalDay(now, index + 1 - dayCount);
    const dayLogs = logs.filter(({ date }) => date === day.date);
    return { ...day, doses: listDayEntries({ reminders, doseLogs, day, dayLogs, now }) };
  });
};

/** Returns today's doses, after yesterday's that were due in the last four hours. */
export const listCurrentDoses = ({ reminders, doseLogs, now }) => {
  const [yesterday, today] = listDoseHistory({ reminders, doseLogs, now, dayCount: 2 });
  const isRecent = ({ dueAt, log }) => now - (log?.snoozedUntil ?? dueAt) <= CARRY_OVER_MS;
  return [...yesterday.doses.filter(isRecent), ...today.doses];
};

/** Counts the taken doses among those that are answered or more than an hour overdue. */
export const summarizeAdherence = doses => ({
  takenCount: doses.filter(({ status }) => status === 'taken').length,
  expectedCount: doses.filter(({ status }) => ['taken', 'skipped', 'unanswered'].includes(status))
    .length,
});
