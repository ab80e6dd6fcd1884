import { getKolkataDate, getKolkataInstant, MINUTE_MS } from '../common/time.js';

/** Opening the doctor list reads this many index documents, whatever the number of doctors. */
export const DOCTOR_INDEX_SHARD_COUNT = 8;

/** Each entry is rewritten daily, so two days of availability always include the next slot. */
const INDEXED_DAY_COUNT = 2;

export const getIndexShardId = doctorId => {
  const checksum = [...doctorId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return `shard-${checksum % DOCTOR_INDEX_SHARD_COUNT}`;
};

/** Returns `[firstStart, lastStart]`, in epoch minutes, for the next days with an ordinary slot. */
const listFreeRanges = (freeSlots, now) => {
  const today = getKolkataDate(now);
  const groups = freeSlots.filter(({ date, emergency }) => !emergency && date >= today);
  const dates = [...new Set(groups.map(({ date }) => date))].sort().slice(0, INDEXED_DAY_COUNT);
  return dates.map(date => {
    const times = groups
      .filter(group => group.date === date)
      .flatMap(group => group.times.split(' '))
      .sort();
    return [times[0], times[times.length - 1]].map(
      time => getKolkataInstant(date, time) / MINUTE_MS
    );
  });
};

const roundTo = (value, digitCount) => Number(value.toFixed(digitCount));

/** Packs a doctor's searchable fields into one string of about 100 bytes. */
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
    listFreeRanges(doctor.freeSlots, now),
  ]);

const unpackIndexEntry = ([id, packedEntry]) => {
  const [name, specialization, locality, lat, lng, feePaise, ratingAvg, ratingCount, freeRanges] =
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
    freeRanges,
  };
};

/** Returns the entries of `doctorIndex` documents. */
export const unpackIndexShards = shards =>
  shards.flatMap(shard => Object.entries(shard.entries ?? {}).map(unpackIndexEntry));
