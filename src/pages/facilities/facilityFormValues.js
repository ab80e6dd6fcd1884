import { normalizeContactNumber, normalizeDigits } from '@kushal/domain/common/normalize.js';
import { isWithinRegion } from '@kushal/domain/common/region.js';

import { formatPhoneNumber } from '../../utilities/formatPhoneNumber.js';

/** Returns NaN, which the schema refuses, for text that is not a number. */
const parseCoordinate = text => Number(normalizeDigits(text).trim().replace(',', '.') || NaN);

/** Returns `{ lat, lng }` for the typed coordinates, or null unless they are in the region. */
export const readPosition = ({ lat, lng }) => {
  const position = { lat: parseCoordinate(lat), lng: parseCoordinate(lng) };
  return isWithinRegion(position) ? position : null;
};

/** Returns the form's values for a stored `facility`, or for `{ type }` when it is new. */
export const toFormValues = facility => ({
  type: facility.type ?? 'hospital',
  name: facility.name ?? '',
  address: facility.address ?? '',
  phone: formatPhoneNumber(facility.phone ?? ''),
  lat: String(facility.lat ?? ''),
  lng: String(facility.lng ?? ''),
  open24h: facility.open24h ?? false,
  hours: (facility.hours ?? []).map((period, index) => ({ ...period, key: String(index) })),
  specializations: facility.specializations ?? [],
  services: facility.services ?? [],
  priceBand: facility.priceBand ?? null,
});

export const toFacilityFields = values => ({
  ...values,
  name: values.name.trim(),
  address: values.address.trim(),
  phone: normalizeContactNumber(values.phone) ?? '',
  lat: parseCoordinate(values.lat),
  lng: parseCoordinate(values.lng),
  hours: values.open24h ? [] : values.hours.map(({ key, ...period }) => period),
});
