import { TIME_FORMAT, toKolkataMoment } from '../common/time.js';

/*
 * `facility.hours` lists periods `{ weekdays, opensAt, closesAt }`. Sunday is 0. A period whose
 * `closesAt` is not after its `opensAt` ends on the next day. An empty list means unknown hours.
 */

const DAYS_IN_WEEK = 7;

/** Returns the Asia/Kolkata `{ weekday, time }` of `now`. Compute it once for a whole list. */
export const getWeekTime = now => {
  const kolkataMoment = toKolkataMoment(now);
  return { weekday: kolkataMoment.day(), time: kolkataMoment.format(TIME_FORMAT) };
};

const containsWeekTime = ({ weekdays, opensAt, closesAt }, { weekday, time }) => {
  const hasOpenedToday = weekdays.includes(weekday) && time >= opensAt;
  if (opensAt < closesAt) return hasOpenedToday && time < closesAt;
  const previousWeekday = (weekday + DAYS_IN_WEEK - 1) % DAYS_IN_WEEK;
  return hasOpenedToday || (weekdays.includes(previousWeekday) && time < closesAt);
};

/** Returns false for a facility with unknown hours. */
export const isOpenAt = ({ open24h, hours }, weekTime) =>
  open24h || hours.some(period => containsWeekTime(period, weekTime));

/** Returns the periods that start on `weekday`, earliest first. */
export const listPeriods = (hours, weekday) =>
  hours
    .filter(period => period.weekdays.includes(weekday))
    .sort((first, second) => first.opensAt.localeCompare(second.opensAt));

/** Returns true only when the hours are known and no period starts on `weekday`. */
export const isClosedOnWeekday = ({ open24h, hours }, weekday) =>
  !open24h && hours.length > 0 && listPeriods(hours, weekday).length === 0;

const findNextOpening = (hours, { weekday, time }) => {
  for (let dayOffset = 0; dayOffset <= DAYS_IN_WEEK; dayOffset += 1) {
    const openingWeekday = (weekday + dayOffset) % DAYS_IN_WEEK;
    const period = listPeriods(hours, openingWeekday).find(
      ({ opensAt }) => dayOffset > 0 || opensAt > time
    );
    if (period) return { dayOffset, weekday: openingWeekday, time: period.opensAt };
  }
  return null;
};

/**
 * Returns `{ state }`, which is `always_open`, `unknown`, `open` with `closesAt`, or `closed` with
 * `nextOpening: { dayOffset, weekday, time }`.
 */
export const getOpeningStatus = ({ open24h, hours }, weekTime) => {
  if (open24h) return { state: 'always_open' };
  if (hours.length === 0) return { state: 'unknown' };
  const period = hours.find(candidate => containsWeekTime(candidate, weekTime));
  return period
    ? { state: 'open', closesAt: period.closesAt }
    : { state: 'closed', nextOpening: findNextOpening(hours, weekTime) };
};
