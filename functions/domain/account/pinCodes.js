import { calculateDistanceKm } from '../common/distance.js';
import { PIN_CODE_TABLE } from './pinCodeTable.js';

const MAX_CENTROID_DISTANCE_KM = 8;

/** The pin codes within 40 km of central Kolkata, in ascending order, with their centroids. */
export const PIN_CODE_AREAS = PIN_CODE_TABLE.split('\n').map(line => {
  const [pinCode, locality, lat, lng] = line.split('|');
  return { pinCode, locality, lat: Number(lat), lng: Number(lng) };
});

const AREAS_BY_PIN_CODE = new Map(PIN_CODE_AREAS.map(area => [area.pinCode, area]));

/** Returns the area of a normalised `pinCode`, or null when it is not bundled. */
export const findPinCodeArea = pinCode => AREAS_BY_PIN_CODE.get(pinCode) ?? null;

/** Returns the area whose centroid is nearest to `position`, or null when none is within 8 km. */
export const findNearestPinCode = position => {
  const distancesKm = PIN_CODE_AREAS.map(area => calculateDistanceKm(position, area));
  const shortestKm = Math.min(...distancesKm);
  return shortestKm <= MAX_CENTROID_DISTANCE_KM
    ? PIN_CODE_AREAS[distancesKm.indexOf(shortestKm)]
    : null;
};
