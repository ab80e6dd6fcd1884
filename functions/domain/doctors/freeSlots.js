import {
  addDays,
  DAY_MS,
  getKolkataDate,
  getKolkataInstant,
  HOUR_MS,
  MINUTE_MS,
  TIME_FORMAT,
  toKolkataMoment,
} from '../common/time.js';

export const BOOKING_DAY_COUNT = 7;
export const BOOKING_CUTOFF_MS = 30 * MINUTE_MS;
const MIN_EMERGENCY_WINDOW_MS = 12 * HOUR_MS;

export const buildSlotId = (doctorId, start) => `${doctorId}_${start}`;

/**
 * Packs slots into a doctor's `freeSlots`: `[{ date, mode, emergency, times: '10:00 10:20' }]`. The
 * slot picker then reads one small document instead of one for each slot.
 */
export const packFreeSlots = slots => {
  const groupsByKey = new Map();
  for (const { start, mode, emergency } of [...slots].sort((a, b) => a.start - b.start)) {
    const date = getKolkataDate(start);
    const key = `${date} ${mode} ${emergency}`;
    if (!groupsByKey.has(key)) groupsByKey.set(key, { date, mode, emergency, times: [] });
    groupsByKey.get(key).times.push(toKolkataMoment(start).format(TIME_FORMAT));
  }
  return [...groupsByKey.values()].map(group => ({ ...group, times: group.times.join(' ') }));
};

/** Returns the `[{ date, start, mode, emergency }]` of a doctor's `freeSlots`, in time order. */
export const unpackFreeSlots = freeSlots =>
  freeSlots
    .flatMap(({ date, mode, emergency, times }) =>
      times
        .split(' ')
        .map(time => ({ date, start: getKolkataInstant(date, time), mode, emergency }))
    )
    .sort((first, second) => first.start - second.start);

export const removeFreeSlot = (freeSlots, start) =>
  packFreeSlots(unpackFreeSlots(freeSlots).filter(slot => slot.start !== start));

/** An emergency slot is bookable until it starts, and an ordinary one until 30 minutes before. */
export const isBeforeBookingCutoff = ({ start, emergency }, now) =>
  now <= (emergency ? start : start - BOOKING_CUTOFF_MS);

/** Returns the ordinary slots of the next seven days that can be booked at `now`. */
export const listBookableSlots = (doctor, now) => {
  const lastDate = addDays(getKolkataDate(now), BOOKING_DAY_COUNT - 1);
  return unpackFreeSlots(doctor.freeSlots).filter(
    slot => !slot.emergency && slot.date <= lastDate && isBeforeBookingCutoff(slot, now)
  );
};

/** Returns an on-call doctor's emergency slots for the rest of today, and at least 12 hours. */
export const listEmergencySlots = (doctor, now) => {
  if (!doctor.pediatricEmergency) return [];
  const endOfToday = getKolkataInstant(getKolkataDate(now)) + DAY_MS;
  const windowEnd = Math.max(endOfToday, now + MIN_EMERGENCY_WINDOW_MS);
  return unpackFreeSlots(doctor.freeSlots).filter(
    slot => slot.emergency && slot.start <= windowEnd && isBeforeBookingCutoff(slot, now)
  );
};

/** Returns, in time order, the `count` slots in the mode of `takenSlot` that are closest to it. */
export const listNearestSlots = (slots, takenSlot, count) => {
  const getOffset = slot => Math.abs(slot.start - takenSlot.start);
  return slots
    .filter(({ start, mode }) => mode === takenSlot.mode && start !== takenSlot.start)
    .sort((first, second) => getOffset(first) - getOffset(second))
    .slice(0, count)
    .sort((first, second) => first.start - second.start);
};
