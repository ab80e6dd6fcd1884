import { MINUTE_MS } from '../common/time.js';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const FOOD_TIMINGS = ['before', 'with', 'after', 'any'];

export const MAX_LABEL_LENGTH = 200;
export const MAX_DOSE_LENGTH = 60;
export const MAX_TIME_COUNT = 8;
export const MAX_TABLET_COUNT = 999;
export const MAX_TABLETS_PER_DOSE = 10;
export const MAX_PAST_SCHEDULE_COUNT = 3;

export const SNOOZE_MINUTES = 15;
export const SNOOZE_MS = SNOOZE_MINUTES * MINUTE_MS;
export const HISTORY_DAY_COUNT = 30;
export const REFILL_NOTICE_DAY_COUNT = 5;

/** The planner and the refill estimate look no further ahead than this. */
export const HORIZON_DAY_COUNT = 366;
