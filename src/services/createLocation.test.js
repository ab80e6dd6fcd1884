import Geolocation from '@react-native-community/geolocation';

import { createLocation } from './createLocation.js';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const getPosition = requestedStatus =>
  createLocation({
    check: async () => 'denied',
    request: async () => requestedStatus,
  }).getCurrentPosition();

test('returns the position once permission is granted', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 22.5, longitude: 88.3 } })
  );

  expect(await getPosition('granted')).toEqual({ lat: 22.5, lng: 88.3 });
});

test.each([
  ['denied', 'location_denied'],
  ['blocked', 'location_denied'],
  ['unavailable', 'location_unavailable'],
])('rejects the permission status %s with %s', async (status, reason) => {
  await expect(getPosition(status)).rejects.toMatchObject({ reason });
});

test.each([
  [1, 'location_denied'],
  [2, 'location_unavailable'],
  [3, 'location_timeout'],
])('rejects the error code %i with %s', async (code, reason) => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code }));

  await expect(getPosition('granted')).rejects.toMatchObject({ reason });
});
