import { addDays, getKolkataDate, getWeekday, isCalendarDate } from '../common/time.js';
import { getOpeningStatus, getWeekTime, isClosedOnWeekday } from '../facilities/openingHours.js';
import { MAX_DAYS_AHEAD } from './limits.js';

export const LAB_REQUEST_STATUSES = ['requested', 'scheduled', 'done', 'cancelled'];
export const OPEN_STATUSES = ['requested', 'scheduled'];

/** An open request can be scheduled, rescheduled or cancelled. */
export const isOpenRequest = ({ status }) => OPEN_STATUSES.includes(status);

export const canCompleteRequest = ({ status, date }, now) =>
  status === 'scheduled' && date <= getKolkataDate(now);

/** A request takes one report, after completion. An anonymised request has no recipient. */
export const canAttachReport = ({ status, reportRecordId, userId }) =>
  status === 'done' && reportRecordId === null && userId !== null;

/** Returns the reason why a visit cannot be on `date` (YYYY-MM-DD), or null when it can. */
export const findDateError = (date, now) => {
  const today = getKolkataDate(now);
  if (!isCalendarDate(date)) return 'invalid_date';
  if (date < today) return 'lab_date_past';
  return date > addDays(today, MAX_DAYS_AHEAD) ? 'lab_date_too_far' : null;
};

const isClosedForRestOfDay = (lab, now) => {
  const { state, nextOpening } = getOpeningStatus(lab, getWeekTime(now));
  return state === 'closed' && nextOpening.dayOffset > 0;
};

/** As `findDateError`, and also refuses a date on which `lab` has no opening hours left. */
export const findVisitDateError = ({ date, lab }, now) => {
  const isClosed =
    date === getKolkataDate(now)
      ? isClosedForRestOfDay(lab, now)
      : isClosedOnWeekday(lab, getWeekday(date));
  return findDateError(date, now) ?? (isClosed ? 'lab_closed' : null);
};
