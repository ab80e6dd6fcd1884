import { REFILL_NOTICE_DAY_COUNT } from '@kushal/domain/reminders/limits.js';
import { countDaysLeft, estimateSupply } from '@kushal/domain/reminders/supply.js';
import { useMemo } from 'react';

/** Returns `{ tabletsLeft, daysLeft, isLow }`, or null when `reminder` has no tablet count. */
export const useSupply = ({ reminder, doseLogs, now }) =>
  useMemo(() => {
    const estimate = estimateSupply(reminder, doseLogs, now);
    if (!estimate) return null;
    const daysLeft = estimate.runOutAt && countDaysLeft(estimate.runOutAt, now);
    const isLow = daysLeft !== null && daysLeft <= REFILL_NOTICE_DAY_COUNT;
    return { tabletsLeft: estimate.tabletsLeft, daysLeft, isLow };
  }, [reminder, doseLogs, now]);
