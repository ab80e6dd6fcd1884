import {
  addDays,
  DAY_MS,
  getKolkataDate,
  getKolkataInstant,
  MINUTE_MS,
} from '@kushal/domain/common/time.js';
import {
  BOOKING_DAY_COUNT,
  buildSlotId,
  packFreeSlots,
  unpackFreeSlots,
} from '@kushal/domain/doctors/freeSlots.js';
import {
  doIntervalsOverlap,
  generateSlots,
  getSlotInterval,
} from '@kushal/domain/doctors/generateSlots.js';
import { EMPTY_SCHEDULE, SLOT_DURATIONS_MIN } from '@kushal/domain/doctors/schedule.js';

import { getDocument, listDocuments } from '../common/documents.js';

const MAX_SLOT_DURATION_MS = Math.max(...SLOT_DURATIONS_MIN) * MINUTE_MS;

/** One day beyond the booking window, so that the window is full at midnight. */
export const getLastSlotDate = now => addDays(getKolkataDate(now), BOOKING_DAY_COUNT);

export const getSchedule = async (doctorId, { firestore }) => {
  const { template, exceptions } =
    (await getDocument(firestore.doc(`slotTemplates/${doctorId}`))) ?? EMPTY_SCHEDULE;
  return { template, exceptions };
};

const isSameSlot = (stored, expected) =>
  ['booked', 'durationMin', 'mode', 'emergency'].every(key => stored?.[key] === expected[key]);

/**
 * Adds the writes that make a doctor's `slots` from `fromDate` to `toDate` match `schedule`. A
 * booked slot stays, unless it is in `releasedSlotIds`, and no free slot overlaps it. Returns the
 * doctor's new `freeSlots`, which the caller must write with `updateDoctor` in the same batch.
 */
export const syncSlots = async (
  batch,
  { doctorSnapshot, schedule, fromDate, toDate, releasedSlotIds = [] },
  { firestore, clock }
) => {
  const now = clock.now();
  const doctorId = doctorSnapshot.id;
  const rangeStart = getKolkataInstant(fromDate);
  const rangeEnd = getKolkataInstant(toDate) + DAY_MS;
  const isInRange = ({ start }) => start >= rangeStart && start < rangeEnd;
  const slots = firestore.collection('slots');

  const storedSlots = await listDocuments(
    slots
      .where('doctorId', '==', doctorId)
      .where('start', '>', rangeStart - MAX_SLOT_DURATION_MS)
      .where('start', '<', rangeEnd + MAX_SLOT_DURATION_MS)
  );
  const isHeld = ({ id, booked }) => booked && !releasedSlotIds.includes(id);
  const heldIntervals = storedSlots.filter(isHeld).map(getSlotInterval);
  const freeSlots = generateSlots({
    ...schedule,
    fromDate,
    dayCount: (rangeEnd - rangeStart) / DAY_MS,
  })
    .map(slot => ({ ...slot, start: slot.start.getTime(), doctorId, booked: false }))
    .filter(slot => slot.start >= now)
    .filter(slot => !heldIntervals.some(held => doIntervalsOverlap(held, getSlotInterval(slot))));

  const storedSlotsByStart = new Map(storedSlots.map(slot => [slot.start, slot]));
  freeSlots
    .filter(slot => !isSameSlot(storedSlotsByStart.get(slot.start), slot))
    .forEach(slot => {
      const expireAt = new Date(slot.start + DAY_MS);
      batch.set(slots.doc(buildSlotId(doctorId, slot.start)), { ...slot, expireAt });
    });
  const freeStarts = new Set(freeSlots.map(({ start }) => start));
  storedSlots
    .filter(slot => isInRange(slot) && !isHeld(slot) && !freeStarts.has(slot.start))
    .forEach(({ id }) => batch.delete(slots.doc(id)));

  const otherFreeSlots = unpackFreeSlots(doctorSnapshot.get('freeSlots')).filter(
    slot => !isInRange(slot) && slot.start >= now
  );
  return packFreeSlots([...otherFreeSlots, ...freeSlots]);
};

/** Runs `syncSlots` from today to the last slot date. Returns the fields for `updateDoctor`. */
export const syncAllSlots = async (batch, options, services) => {
  const now = services.clock.now();
  const range = { fromDate: getKolkataDate(now), toDate: getLastSlotDate(now) };
  const freeSlots = await syncSlots(batch, { ...options, ...range }, services);
  return { freeSlots, slotsFilledUntil: range.toDate };
};
