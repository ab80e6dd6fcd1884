import { buildFacility } from '@kushal/domain/facilities/buildFacility.js';

/** Returns the editor's fields for a 24-hour hospital in Ballygunge. */
export const buildFacilityFields = overrides => ({
  type: 'hospital',
  name: 'Lakeside General Hospital',
  address: '1 Sample Road',
  phone: '+913300000001',
  lat: 22.528,
  lng: 88.366,
  open24h: true,
  hours: [],
  specializations: ['cardiology'],
  services: ['icu'],
  priceBand: 'low',
  ...overrides,
});

/** Returns a verified facility document. */
export const buildTestFacility = overrides => ({
  ...buildFacility(buildFacilityFields(), 'verified'),
  revision: 1,
  ...overrides,
});
