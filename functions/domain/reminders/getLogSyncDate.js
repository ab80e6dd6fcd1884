import { DAY_MS } from '../common/time.js';
import { HISTORY_DAY_COUNT } from './limits.js';
import { getLocalDate } from './localTime.js';

/** Another phone may send an answer this many days late, and still be seen at the next launch. */
const OVERLAP_DAY_COUNT = 2;

const getWeekIndex = instant => Math.floor(instant / (7 * DAY_MS));

/**
 * Returns the first date of the dose logs that a launch must read. `receivedAt` is when this phone
 * last received them, or null. The first launch of each week reads the whole history.
 */
export const getLogSyncDate = (receivedAt, now) =>
  receivedAt !== null && getWeekIndex(receivedAt) === getWeekIndex(now)
    ? getLocalDate(Math.min(receivedAt, now), -OVERLAP_DAY_COUNT)
    : getLocalDate(now, -HISTORY_DAY_COUNT);
