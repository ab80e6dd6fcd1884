import { getKolkataDate, MINUTE_MS } from '../common/time.js';
import { unpackFreeSlots } from './freeSlots.js';

/** Opening the doctor list reads this many index documents, whatever the number of doctors. */
export const DOCTOR_INDEX_SHARD_COUNT = 8;

/** Each entry is rewritten daily, so two days of availability always include the next slot. */
const INDEXED_DAY_COUNT = 2;

const MAX_RANGE_GAP_MIN = 60;

export const getIndexShardId = doctorId => {
  const checksum = [...doctorId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return `shard-${checksum % DOCTOR_INDEX_SHARD_COUNT}`;
};

/** Returns `[firstStart, lastStart]`, in epoch minutes, for each run of ordinary free slots. */
const listFreeRanges = (freeSlots, now) => {
  const today = getKolkataDate(now);
  const slots = unpackFreeSlots(freeSlots).filter(
    ({ date, emergency }) => !emergency && date >= today
  );
  const dates = [...new Set(slots.map(({ date }) => date))].slice(0, INDEXED_DAY_COUNT);

  const ranges = [];
  for (const { start } of slots.filter(({ date }) => dates.includes(date))) {
    const minute = start / MINUTE_MS;
    const lastRange = ranges[ranges.length - 1];
    if (lastRange && minute - lastRange[1] <= MAX_RANGE_GAP_MIN) lastRange[1] = minute;
    else ranges.push([minute, minute]);
  }
  return ranges;
};

/** Stores each minute as its difference from the previous one, in 3 digits instead of 8. */
const packRanges = ranges =>
  ranges.flat().map((minute, index, minutes) => minute - (minutes[index - 1] ?? 0));

const unpackRanges = differences => {
  const ranges = [];
  for (let index = 0; index < differences.length; index += 2) {
    const firstMinute = (ranges.at(-1)?.[1] ?? 0) + differences[index];
    ranges.push([firstMinute, firstMinute + differences[index + 1]]);
  }
  return ranges;
};

const roundTo = (value, digitCount) => Number(value.toFixed(digitCount));

/** Packs a doctor's searchable fields into one string of about 110 bytes. */
export const packIndexEntry = (doctor, now) =>
  JSON.stringify([
    doctor.name,
    doctor.specialization,
    doctor.clinicLocality,
    roundTo(doctor.lat, 4),
    roundTo(doctor.lng, 4),
    doctor.feePaise,
    roundTo(doctor.ratingAvg, 1),
    doctor.ratingCount,
    packRanges(listFreeRanges(doctor.freeSlots, now)),
  ]);

const unpackIndexEntry = ([id, packedEntry]) => {
  const [name, specialization, locality, lat, lng, feePaise, ratingAvg, ratingCount, ranges] =
    JSON.parse(packedEntry);
  return {
    id,
    name,
    specialization,
    locality,
    lat,
    lng,
    feePaise,
    ratingAvg,
    ratingCount,
    freeRanges: unpackRanges(ranges),
  };
};

/** Returns the entries of `doctorIndex` documents. */
export const unpackIndexShards = shards =>
  shards.flatMap(shard => Object.entries(shard.entries ?? {}).map(unpackIndexEntry));
