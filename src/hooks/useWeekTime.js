import { MINUTE_MS } from '@kushal/domain/common/time.js';
import { getWeekTime } from '@kushal/domain/facilities/openingHours.js';
import { useMemo } from 'react';

import { useNow } from './useNow.js';

/** Returns the current Asia/Kolkata `{ weekday, time }`. It is the same object for a minute. */
export const useWeekTime = () => {
  const minuteIndex = Math.floor(useNow() / MINUTE_MS);
  return useMemo(() => getWeekTime(minuteIndex * MINUTE_MS), [minuteIndex]);
};
