import { calculateDistanceKm } from './distance.js';

test('one degree of latitude is 111.2 km', () => {
  expect(calculateDistanceKm({ lat: 22, lng: 88 }, { lat: 23, lng: 88 })).toBeCloseTo(111.2, 1);
});

test('one degree of longitude at 60° north is 55.6 km', () => {
  expect(calculateDistanceKm({ lat: 60, lng: 88 }, { lat: 60, lng: 89 })).toBeCloseTo(55.6, 1);
});
