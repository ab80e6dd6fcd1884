const EARTH_RADIUS_KM = 6371;

const toRadians = degrees => (degrees * Math.PI) / 180;

/** Returns the great-circle distance between two `{ lat, lng }` points. */
export const calculateDistanceKm = (origin, destination) => {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
};
