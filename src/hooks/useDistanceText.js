import { calculateDistanceKm } from '@kushal/domain/common/distance.js';
import { useSelector } from 'react-redux';

import { selectPosition } from '../selectors/facilities.js';
import { useFormatters } from './useFormatters.js';

/** Returns the formatted distance from the user to `{ lat, lng }`, or null when it is unknown. */
export const useDistanceText = destination => {
  const position = useSelector(selectPosition);
  const { formatDistance } = useFormatters();
  return position && formatDistance(calculateDistanceKm(position, destination));
};
