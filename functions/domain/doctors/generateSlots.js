import { addDays, DAY_MS, getKolkataInstant, getWeekday, MINUTE_MS } from '../common/time.js';

/** Returns the `{ start, end }` interval of a slot or an appointment. */
export const getSlotInterval = ({ start, durationMin }) => ({
  start: Number(start),
  end: Number(start) + durationMin * MINUTE_MS,
});

export const doIntervalsOverlap = (first, second) =>
  first.start < second.end && second.start < first.end;

/** Returns a session's interval on `date`. An `endTime` before `startTime` is on the next day. */
const getSessionInterval = (date, { startTime, endTime }) => {
  const start = getKolkataInstant(date, startTime);
  const end = getKolkataInstant(date, endTime);
  return { start, end: end < start ? end + DAY_MS : end };
};

export const listDates = (fromDate, dayCount) =>
  Array.from({ length: dayCount }, (_, dayIndex) => addDays(fromDate, dayIndex));

const isExtraSession = exception => exception.kind === 'extra';

/** Returns the weekly and extra sessions that start on `date`, each with its interval. */
export const listSessions = ({ template, exceptions }, date) => {
  const weekday = getWeekday(date);
  return [
    ...template.filter(session => session.weekday === weekday),
    ...exceptions.filter(exception => isExtraSession(exception) && exception.date === date),
  ].map(session => ({ ...session, ...getSessionInterval(date, session) }));
};

/** Leave lasts from `startTime` on `date` to `endTime` on `endDate`; whole days without times. */
export const listLeaveIntervals = exceptions =>
  exceptions
    .filter(exception => !isExtraSession(exception))
    .map(({ date, endDate, startTime, endTime }) => ({
      start: getKolkataInstant(date, startTime ?? '00:00'),
      end: endTime
        ? getKolkataInstant(endDate ?? date, endTime)
        : getKolkataInstant(endDate ?? date) + DAY_MS,
    }));

const splitSession = ({ start, end, durationMin, mode, emergency = false }) => {
  const durationMs = durationMin * MINUTE_MS;
  return Array.from({ length: Math.floor((end - start) / durationMs) }, (_, slotIndex) => ({
    start: new Date(start + slotIndex * durationMs),
    durationMin,
    mode,
    emergency,
  }));
};

/**
 * Returns `[{ start: Date, durationMin, mode, emergency }]` in time order, for the slots that start
 * in the `dayCount` Asia/Kolkata days from `fromDate`. A slot that overlaps leave is left out.
 */
export const generateSlots = ({ template, exceptions = [], fromDate, dayCount }) => {
  const rangeStart = getKolkataInstant(fromDate);
  const rangeEnd = rangeStart + dayCount * DAY_MS;
  const leaveIntervals = listLeaveIntervals(exceptions);

  // An overnight session of the previous day has slots on `fromDate`.
  return listDates(addDays(fromDate, -1), dayCount + 1)
    .flatMap(date => listSessions({ template, exceptions }, date))
    .flatMap(splitSession)
    .filter(({ start }) => start >= rangeStart && start < rangeEnd)
    .filter(slot => !leaveIntervals.some(leave => doIntervalsOverlap(leave, getSlotInterval(slot))))
    .sort((first, second) => first.start - second.start);
};
