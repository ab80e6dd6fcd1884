import { DAY_MS } from '../common/time.js';
import { listDosesOnDay } from './doses.js';
import { HORIZON_DAY_COUNT, REFILL_NOTICE_DAY_COUNT, WEEKDAYS } from './limits.js';
import { getLocalDate, getLocalDay, getLocalInstant } from './localTime.js';

const REFILL_NOTICE_TIME = '10:00';
const REFILL_SUPPLY_DAY_COUNT = 30;

/**
 * Returns `{ tabletsLeft, runOutAt }` at `now`, or null when `reminder` has no count. Every dose
 * since the count uses tablets unless it was skipped, so the estimate also holds for a user who
 * never marks a dose. `runOutAt` is the first dose with no tablets, or null when there is none.
 */
export const estimateSupply = (reminder, doseLogs, now) => {
  if (!reminder.supply) return null;
  const { tabletCount, tabletsPerDose, countedAt } = reminder.supply;
  const dayCount = Math.ceil((now - countedAt) / DAY_MS) + HORIZON_DAY_COUNT;

  let tabletsLeft = tabletCount;
  let projectedCount = tabletCount;
  for (let dayOffset = 0; reminder.active && dayOffset < dayCount; dayOffset += 1) {
    const doses = listDosesOnDay([reminder], getLocalDay(countedAt, dayOffset)).filter(
      ({ id, dueAt }) => dueAt > countedAt && doseLogs[id]?.status !== 'skipped'
    );
    for (const { dueAt } of doses) {
      if (projectedCount < tabletsPerDose) return { tabletsLeft, runOutAt: dueAt };
      projectedCount -= tabletsPerDose;
      if (dueAt <= now) tabletsLeft = projectedCount;
    }
  }
  return { tabletsLeft, runOutAt: null };
};

export const getRefillNoticeTime = runOutAt =>
  getLocalInstant(getLocalDate(runOutAt, -REFILL_NOTICE_DAY_COUNT), REFILL_NOTICE_TIME);

/** Returns the number of calendar days from `now` to `runOutAt`, and 0 once it has passed. */
export const countDaysLeft = (runOutAt, now) => {
  const difference = getLocalInstant(getLocalDate(runOutAt)) - getLocalInstant(getLocalDate(now));
  return Math.max(0, Math.round(difference / DAY_MS));
};

/** Returns the packs of `packSize` tablets that last 30 days, or to the end date if sooner. */
export const calculateRefillQuantity = ({ times, days, endDate, supply }, packSize, now) => {
  if (!packSize || !supply) return 1;
  const courseDayCount = endDate ? countDaysLeft(getLocalInstant(endDate), now) + 1 : Infinity;
  const dayCount = Math.min(REFILL_SUPPLY_DAY_COUNT, courseDayCount);
  const doseCount = (dayCount * times.length * days.length) / WEEKDAYS.length;
  return Math.ceil((doseCount * supply.tabletsPerDose) / packSize);
};
