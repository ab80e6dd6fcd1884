import { calculateDistanceKm } from './distance.js';

export const KOLKATA_CENTER = { lat: 22.5726, lng: 88.3639 };
const REGION_RADIUS_KM = 100;

/** Returns whether `{ lat, lng }` is within `REGION_RADIUS_KM` of central Kolkata. */
export const isWithinRegion = position =>
  calculateDistanceKm(KOLKATA_CENTER, position) <= REGION_RADIUS_KM;

export const NATIONAL_EMERGENCY_NUMBER = '112';
