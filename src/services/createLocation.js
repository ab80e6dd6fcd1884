import Geolocation from '@react-native-community/geolocation';

import { DomainError } from '@kushal/domain/common/DomainError.js';

import { readPosition } from './readPosition.js';

export const createLocation = permissions => ({
  getCurrentPosition: async () => {
    // Checking first spares a user who allowed approximate location a prompt for the precise one.
    const isGranted = (await permissions.check('location')) === 'granted';
    const status = isGranted ? 'granted' : await permissions.request('location');
    if (status === 'unavailable') throw new DomainError('location_unavailable');
    if (status !== 'granted') throw new DomainError('location_denied');

    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    return readPosition(Geolocation);
  },
});
