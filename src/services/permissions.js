import { Platform } from 'react-native';
import { PERMISSIONS, check, openSettings, requestMultiple } from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

/** The first permission of a list decides the status: approximate location is enough. */
const NATIVE_PERMISSIONS = {
  android: {
    camera: [ANDROID.CAMERA],
    microphone: [ANDROID.RECORD_AUDIO],
    location: [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION],
  },
  ios: {
    camera: [IOS.CAMERA],
    microphone: [IOS.MICROPHONE],
    location: [IOS.LOCATION_WHEN_IN_USE],
  },
};

/** On Android, only `request` can report 'blocked'; `check` reports it as 'denied'. */
export const permissions = {
  check: name => check(NATIVE_PERMISSIONS[Platform.OS][name][0]),
  request: async name => {
    const nativePermissions = NATIVE_PERMISSIONS[Platform.OS][name];
    const statuses = await requestMultiple(nativePermissions);
    return statuses[nativePermissions[0]];
  },
  openSettings: () => openSettings('application'),
};
