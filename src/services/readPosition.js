import { DomainError } from '@kushal/domain/common/DomainError.js';

const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 8000, maximumAge: 300000 };

/** Reasons by W3C GeolocationPositionError code. */
const ERROR_REASONS = { 1: 'location_denied', 3: 'location_timeout' };

/** Reads one coarse position, as `{ lat, lng }`, from a W3C-style `geolocation` object. */
export const readPosition = geolocation =>
  new Promise((resolve, reject) => {
    geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code }) => reject(new DomainError(ERROR_REASONS[code] ?? 'location_unavailable')),
      POSITION_OPTIONS
    );
  });
