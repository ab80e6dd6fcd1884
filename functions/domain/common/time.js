import moment from 'moment';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const DATE_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'HH:mm';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** Asia/Kolkata has no daylight saving time, so a fixed offset is exact. */
const KOLKATA_UTC_OFFSET = '+05:30';

/** Returns `instant` (epoch milliseconds or a Date) as a moment in Asia/Kolkata. */
export const toKolkataMoment = instant => moment(instant).utcOffset(KOLKATA_UTC_OFFSET);

/** Returns the Asia/Kolkata calendar date of `instant` as YYYY-MM-DD. */
export const getKolkataDate = instant => toKolkataMoment(instant).format(DATE_FORMAT);

/** Returns the epoch milliseconds of `date` (YYYY-MM-DD) at `time` (HH:mm) in Asia/Kolkata. */
export const getKolkataInstant = (date, time = '00:00') =>
  Date.parse(`${date}T${time}:00${KOLKATA_UTC_OFFSET}`);

/** Returns the YYYY-MM-DD date that is `dayCount` days after `date`. */
export const addDays = (date, dayCount) =>
  moment.utc(date, DATE_FORMAT).add(dayCount, 'days').format(DATE_FORMAT);

/** Returns false for a YYYY-MM-DD date that does not exist, such as 2027-02-30. */
export const isCalendarDate = date => addDays(date, 0) === date;

/** Returns the weekday of a YYYY-MM-DD date. Sunday is 0. */
export const getWeekday = date => moment.utc(date, DATE_FORMAT).day();

/** Returns the completed years from `dob` (YYYY-MM-DD) to the instant `now`. */
export const calculateAge = (dob, now) =>
  moment.utc(getKolkataDate(now), DATE_FORMAT).diff(moment.utc(dob, DATE_FORMAT), 'years');
