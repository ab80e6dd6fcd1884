const FRAMED_MARKER_COUNT = 5;
const MIN_SPAN_DEGREES = 0.02;
const MAX_SPAN_DEGREES = 0.5;
/** Twice the farthest offset, plus room for a pin's height. */
const SPAN_FACTOR = 3;

/** Returns the square region around `center` that shows its nearest markers. */
export const getMapRegion = (center, markers) => {
  const offsets = markers
    .map(({ lat, lng }) => Math.max(Math.abs(lat - center.lat), Math.abs(lng - center.lng)))
    .sort((first, second) => first - second)
    .slice(0, FRAMED_MARKER_COUNT);
  const span = Math.min(
    MAX_SPAN_DEGREES,
    Math.max(MIN_SPAN_DEGREES, ...offsets.map(offset => offset * SPAN_FACTOR))
  );
  return { latitude: center.lat, longitude: center.lng, latitudeDelta: span, longitudeDelta: span };
};
