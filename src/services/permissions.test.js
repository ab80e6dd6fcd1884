import { Platform } from 'react-native';
import { check, requestMultiple } from 'react-native-permissions';

import { permissions } from './permissions.js';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

test.each([
  ['android', 'camera', 'android.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', 'location', 'ios.permission.LOCATION_WHEN_IN_USE'],
])('on %s, checks %s as %s', async (platform, name, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await permissions.check(name);

  expect(check).toHaveBeenLastCalledWith(expectedPermission);
});

test('counts approximate location as granted', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockResolvedValue({
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
  });

  expect(await permissions.request('location')).toBe('granted');
});
