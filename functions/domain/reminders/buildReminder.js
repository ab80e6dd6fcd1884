import { DAY_MS } from '../common/time.js';
import { getDoseId } from './doses.js';
import { HISTORY_DAY_COUNT, MAX_PAST_SCHEDULE_COUNT } from './limits.js';
import { getLocalDate, getLocalInstant } from './localTime.js';
import { estimateSupply } from './supply.js';

const pickSchedule = ({ times, days, startDate, endDate }) => ({
  times: [...times].sort(),
  days: [...days].sort(),
  startDate,
  endDate,
});

/** Returns `pastSchedules` with the current schedule added, so the calendar keeps its history. */
const archiveSchedule = (reminder, activeUntil) => {
  const schedule = { ...pickSchedule(reminder), activeSince: reminder.activeSince, activeUntil };
  const historyStart = activeUntil - HISTORY_DAY_COUNT * DAY_MS;
  return [...reminder.pastSchedules, schedule]
    .filter(past => past.activeSince < past.activeUntil && past.activeUntil > historyStart)
    .slice(-MAX_PAST_SCHEDULE_COUNT);
};

/**
 * Returns the instant from which edited `times` apply. A dose taken today at a removed time stands
 * in for the nearest new time, so that moving 08:00 to 09:00 does not ask for it twice.
 */
const calculateActiveSince = ({ reminder, times, doseLogs, now }) => {
  const today = getLocalDate(now);
  const takenInstants = Object.values(doseLogs)
    .filter(({ reminderId, date }) => reminderId === reminder.id && date === today)
    .filter(({ status, time }) => status === 'taken' && !times.includes(time))
    .map(({ time }) => getLocalInstant(today, time));
  const openInstants = times
    .filter(time => doseLogs[getDoseId(reminder.id, today, time)]?.status !== 'taken')
    .map(time => getLocalInstant(today, time));

  let activeSince = Math.max(getLocalInstant(today), Math.min(reminder.activeSince, now));
  for (const takenAt of takenInstants) {
    openInstants.sort((first, second) => Math.abs(first - takenAt) - Math.abs(second - takenAt));
    if (openInstants.length > 0) activeSince = Math.max(activeSince, openInstants.shift() + 1);
  }
  return activeSince;
};

const pickFormFields = (form, now) => ({
  profileId: form.profileId,
  label: form.label,
  productId: form.productId,
  form: form.form,
  dose: form.dose,
  foodTiming: form.foodTiming,
  ...pickSchedule(form),
  supply:
    form.tabletCount === null
      ? null
      : { tabletCount: form.tabletCount, tabletsPerDose: form.tabletsPerDose, countedAt: now },
});

/** Returns a new reminder from valid `form` values. Its first dose is the first one after `now`. */
export const buildReminder = ({ id, userId, form, now }) => ({
  id,
  userId,
  ...pickFormFields(form, now),
  active: true,
  activeSince: now,
  pastSchedules: [],
});

/** Returns `reminder` with valid `form` values applied. */
export const editReminder = ({ reminder, form, doseLogs, now }) => {
  const edited = { ...reminder, ...pickFormFields(form, now) };
  const isSameSchedule =
    JSON.stringify(pickSchedule(edited)) === JSON.stringify(pickSchedule(reminder));
  if (isSameSchedule || !reminder.active) return edited;
  return {
    ...edited,
    activeSince: calculateActiveSince({ reminder, times: edited.times, doseLogs, now }),
    pastSchedules: archiveSchedule(reminder, getLocalInstant(getLocalDate(now))),
  };
};

/** Returns `reminder` paused or resumed at `now`. A paused reminder uses no tablets. */
export const setReminderActive = ({ reminder, active, doseLogs, now }) => {
  const supply = reminder.supply && {
    ...reminder.supply,
    tabletCount: estimateSupply(reminder, doseLogs, now).tabletsLeft,
    countedAt: now,
  };
  if (!active) {
    return { ...reminder, supply, active, pastSchedules: archiveSchedule(reminder, now) };
  }
  const activeSince = calculateActiveSince({ reminder, times: reminder.times, doseLogs, now });
  return { ...reminder, supply, active, activeSince: Math.max(now, activeSince) };
};
