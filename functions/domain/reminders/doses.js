import { DAY_MS } from '../common/time.js';
import { getLocalInstant, listLocalDays } from './localTime.js';

/** Returns the id of a dose's log. Two phones that answer one dose write the same document. */
export const getDoseId = (reminderId, date, time) =>
  `${reminderId}_${date}_${time.replace(':', '')}`;

export const buildDose = (reminder, { date, weekday }, time) => ({
  id: getDoseId(reminder.id, date, time),
  reminder,
  date,
  weekday,
  time,
  dueAt: getLocalInstant(date, time),
});

export const compareDoses = (first, second) =>
  first.dueAt - second.dueAt || (first.id < second.id ? -1 : 1);

/** Returns the doses that `schedule`, which is `reminder` or a past schedule of it, has on `day`. */
export const listScheduleDoses = (reminder, schedule, day) => {
  const { times, days, startDate, endDate, activeSince = 0, activeUntil = Infinity } = schedule;
  if (!days.includes(day.weekday)) return [];
  if ((startDate && day.date < startDate) || (endDate && day.date > endDate)) return [];
  return times
    .map(time => buildDose(reminder, day, time))
    .filter(({ dueAt }) => dueAt >= activeSince && dueAt < activeUntil);
};

/** Returns the doses of the active `reminders` on `day` (`{ date, weekday }`), in time order. */
export const listDosesOnDay = (reminders, day) =>
  reminders
    .filter(({ active }) => active)
    .flatMap(reminder => listScheduleDoses(reminder, reminder, day))
    .sort(compareDoses);

/** Returns the doses with `rangeStart <= dueAt < rangeEnd` (epoch milliseconds), in time order. */
export const listDosesInRange = (reminders, rangeStart, rangeEnd) =>
  listLocalDays(rangeStart, Math.ceil((rangeEnd - rangeStart) / DAY_MS) + 2)
    .flatMap(day => listDosesOnDay(reminders, day))
    .filter(({ dueAt }) => dueAt >= rangeStart && dueAt < rangeEnd);

/**
 * Returns `[{ reminderId, dueAt: Date }]` in time order, for `rangeStart <= dueAt < rangeEnd`, in
 * the device's time zone.
 */
export const listDoses = ({ reminders, rangeStart, rangeEnd }) =>
  listDosesInRange(reminders, Number(rangeStart), Number(rangeEnd)).map(({ reminder, dueAt }) => ({
    reminderId: reminder.id,
    dueAt: new Date(dueAt),
  }));

/** Returns whether `dose` is taken or skipped in `doseLogs`, an object keyed by dose id. */
export const isAnswered = (dose, doseLogs) =>
  ['taken', 'skipped'].includes(doseLogs[dose.id]?.status);
