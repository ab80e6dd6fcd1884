import fc from 'fast-check';

import {
  filterFacilities,
  findNearestAmbulance,
  findNearestLowCostHospital,
  sortByDistance,
} from './nearbyFacilities.js';

const POSITION = { lat: 22.5, lng: 88.35 };
const MONDAY_NOON = { weekday: 1, time: '12:00' };
const KM_PER_DEGREE = 111.195;

const buildFacilityAt = (distanceKm, fields) => ({
  name: `${distanceKm} km`,
  type: 'hospital',
  lat: POSITION.lat + distanceKm / KM_PER_DEGREE,
  lng: POSITION.lng,
  open24h: true,
  hours: [],
  specializations: [],
  priceBand: 'low',
  ...fields,
});

const listNames = entries => entries.map(({ facility }) => facility.name);

test('sorts any facilities nearest first', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100)), distancesKm => {
      const facilities = distancesKm.map(distanceKm => buildFacilityAt(distanceKm));
      const sortedKm = sortByDistance(facilities, POSITION).map(entry =>
        Math.round(entry.distanceKm)
      );

      expect(sortedKm).toEqual(distancesKm.toSorted((first, second) => first - second));
    })
  );
});

test('sorts by name when the position is unknown', () => {
  const facilities = [buildFacilityAt(1, { name: 'B' }), buildFacilityAt(2, { name: 'A' })];

  expect(listNames(sortByDistance(facilities, null))).toEqual(['A', 'B']);
});

test.each([
  [{ type: 'hospital' }, { type: 'lab' }],
  [{ isOpenNow: true }, { open24h: false }],
  [{ specialization: 'burns' }, { specializations: ['trauma'] }],
  [{ priceBand: 'low' }, { priceBand: null }],
  [{ maxDistanceKm: 2 }, {}],
])('applies the filter %j', (filters, excludedFields) => {
  const entries = sortByDistance(
    [buildFacilityAt(1, { specializations: ['burns'] }), buildFacilityAt(3, excludedFields)],
    POSITION
  );

  expect(listNames(filterFacilities(entries, filters, MONDAY_NOON))).toEqual(['1 km']);
});

test('skips a closed and a high-priced hospital for the nearest low-cost one', () => {
  const entries = sortByDistance(
    [
      buildFacilityAt(1, { open24h: false }),
      buildFacilityAt(2, { priceBand: 'high' }),
      buildFacilityAt(3),
      buildFacilityAt(4),
    ],
    POSITION
  );

  expect(findNearestLowCostHospital(entries, MONDAY_NOON).facility.name).toBe('3 km');
});

test('finds the nearest ambulance that is open', () => {
  const entries = sortByDistance(
    [
      buildFacilityAt(1, { type: 'ambulance', open24h: false }),
      buildFacilityAt(9.9, { type: 'ambulance' }),
    ],
    POSITION
  );

  expect(findNearestAmbulance(entries, MONDAY_NOON).facility.name).toBe('9.9 km');
});

test.each([
  ['is more than 10 km away', 10.1, POSITION],
  ['is at an unknown distance', 1, null],
])('finds no ambulance when the only one %s', (description, distanceKm, position) => {
  const entries = sortByDistance([buildFacilityAt(distanceKm, { type: 'ambulance' })], position);

  expect(findNearestAmbulance(entries, MONDAY_NOON)).toBeNull();
});
