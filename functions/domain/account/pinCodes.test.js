import { isWithinRegion } from '../common/region.js';
import { findNearestPinCode, findPinCodeArea, PIN_CODE_AREAS } from './pinCodes.js';

test('finds the locality of a bundled pin code', () => {
  expect(findPinCodeArea('700019').locality).toBe('Ballygunge');
});

test('returns null for a pin code that is not bundled', () => {
  expect(findPinCodeArea('110001')).toBeNull();
});

test('bundles every pin code from 700001 to 700160', () => {
  const pinCodes = Array.from({ length: 160 }, (_, index) => String(700001 + index));

  expect(pinCodes.filter(pinCode => !findPinCodeArea(pinCode))).toEqual([]);
});

test('gives every area a locality and a centroid in the region', () => {
  expect(PIN_CODE_AREAS.filter(area => !area.locality || !isWithinRegion(area))).toEqual([]);
});

test('finds the pin code of a position 100 m from its centroid', () => {
  const { lat, lng } = findPinCodeArea('700019');

  expect(findNearestPinCode({ lat: lat + 0.001, lng }).pinCode).toBe('700019');
});

test('returns null for a position in Delhi', () => {
  expect(findNearestPinCode({ lat: 28.63, lng: 77.22 })).toBeNull();
});
