import { calculateDistanceKm } from '../common/distance.js';
import { DAY_MS, getKolkataDate, getKolkataInstant, MINUTE_MS } from '../common/time.js';
import { isIndic } from '../search/transliterate.js';
import { BOOKING_CUTOFF_MS } from './freeSlots.js';
import { getSound, isTitle, splitWords } from './searchWords.js';

export const DOCTOR_SORT_ORDERS = ['distance', 'nextSlot', 'rating', 'fee'];

/** A range has short gaps, so within one the result is up to an hour early. */
const estimateNextSlotStart = ({ freeRanges }, now) => {
  const earliestMinute = (now + BOOKING_CUTOFF_MS) / MINUTE_MS;
  const range = freeRanges.find(([, lastMinute]) => lastMinute >= earliestMinute);
  return range ? Math.max(range[0], earliestMinute) * MINUTE_MS : Number.MAX_SAFE_INTEGER;
};

const isPrefixMatch = (word, queryWord) => word.startsWith(queryWord);

/** Two consonants sound like too many words, but a name in another script has no other match. */
const isSoundMatch = (word, queryWord) =>
  isPrefixMatch(word, queryWord) ||
  (getSound(word) === getSound(queryWord) &&
    !isIndic(word) &&
    getSound(word).length >= (isIndic(queryWord) ? 2 : 3));

/** Returns the entries that match every word by prefix or, when there are none, by sound. */
const filterByText = (entries, text, specializationTerms) => {
  const queryWords = splitWords(text).filter(word => !isTitle(word));
  if (queryWords.length === 0) return entries;

  const filterEntries = isMatch =>
    entries.filter(({ name, locality, specialization }) => {
      const fields = [name, locality, specializationTerms[specialization] ?? ''];
      return queryWords.every(queryWord =>
        fields.some(field => splitWords(field).some(word => isMatch(word, queryWord)))
      );
    });

  const prefixMatches = filterEntries(isPrefixMatch);
  return prefixMatches.length > 0 ? prefixMatches : filterEntries(isSoundMatch);
};

const SORT_KEY_GETTERS = {
  distance: (entry, { position }) => (position ? calculateDistanceKm(position, entry) : 0),
  nextSlot: (entry, { now }) => estimateNextSlotStart(entry, now),
  rating: entry => -entry.ratingAvg,
  fee: entry => entry.feePaise,
};

/**
 * Filters and sorts `doctorIndex` entries. Each word of `text` must start a word of the name, the
 * locality or `specializationTerms[specialization]`. Ties go to the doctor with more reviews.
 */
export const searchDoctors = (entries, criteria, { now, position, specializationTerms = {} }) => {
  const { text = '', specialization, locality, isAvailableToday, sortOrder } = criteria;
  const endOfToday = getKolkataInstant(getKolkataDate(now)) + DAY_MS;
  const getSortKey = SORT_KEY_GETTERS[sortOrder ?? 'distance'];

  return filterByText(entries, text, specializationTerms)
    .filter(
      entry =>
        (!specialization || entry.specialization === specialization) &&
        (!locality || entry.locality.toLowerCase() === locality.toLowerCase()) &&
        entry.feePaise >= (criteria.minFeePaise ?? 0) &&
        entry.feePaise <= (criteria.maxFeePaise ?? Infinity) &&
        entry.ratingAvg >= (criteria.minRating ?? 0) &&
        (!isAvailableToday || estimateNextSlotStart(entry, now) < endOfToday)
    )
    .map(entry => ({ entry, sortKey: getSortKey(entry, { now, position }) }))
    .sort((a, b) => a.sortKey - b.sortKey || b.entry.ratingCount - a.entry.ratingCount)
    .map(({ entry }) => entry);
};

/** Returns the distinct localities of `entries` in alphabetical order, ignoring case. */
export const listLocalities = entries => {
  const localitiesByKey = new Map(
    entries.map(({ locality }) => [locality.toLowerCase(), locality])
  );
  return [...localitiesByKey.keys()].sort().map(key => localitiesByKey.get(key));
};
