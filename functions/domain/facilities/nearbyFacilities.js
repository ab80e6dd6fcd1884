import { calculateDistanceKm } from '../common/distance.js';
import { isOpenAt } from './openingHours.js';

const MAX_AMBULANCE_DISTANCE_KM = 10;

/**
 * Returns `{ facility, distanceKm }` entries, nearest first. With a null `position` every
 * `distanceKm` is null and the entries are in name order.
 */
export const sortByDistance = (facilities, position) => {
  const entries = facilities.map(facility => ({
    facility,
    distanceKm: position && calculateDistanceKm(position, facility),
  }));
  return position
    ? entries.sort((first, second) => first.distanceKm - second.distanceKm)
    : entries.sort((first, second) => (first.facility.name < second.facility.name ? -1 : 1));
};

/** Keeps the entries that pass every filter that is set. An unknown distance passes any limit. */
export const filterFacilities = (
  entries,
  { type, isOpenNow, specialization, priceBand, maxDistanceKm },
  weekTime
) =>
  entries.filter(
    ({ facility, distanceKm }) =>
      (!type || facility.type === type) &&
      (!priceBand || facility.priceBand === priceBand) &&
      (!specialization || facility.specializations.includes(specialization)) &&
      (!maxDistanceKm || distanceKm === null || distanceKm <= maxDistanceKm) &&
      (!isOpenNow || isOpenAt(facility, weekTime))
  );

const findNearest = (sortedEntries, filters, weekTime) =>
  filterFacilities(sortedEntries, filters, weekTime).find(entry => entry.distanceKm !== null) ??
  null;

/** Returns the entry of the nearest open hospital in the low price band, or null. */
export const findNearestLowCostHospital = (sortedEntries, weekTime) =>
  findNearest(sortedEntries, { type: 'hospital', isOpenNow: true, priceBand: 'low' }, weekTime);

/** Returns the entry of the nearest open ambulance service within 10 km, or null. */
export const findNearestAmbulance = (sortedEntries, weekTime) =>
  findNearest(
    sortedEntries,
    { type: 'ambulance', isOpenNow: true, maxDistanceKm: MAX_AMBULANCE_DISTANCE_KM },
    weekTime
  );
