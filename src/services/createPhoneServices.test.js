import { createFakeDeviceServices } from '../../tests/support/createFakeDeviceServices.js';
import { createPhoneServices } from './createPhoneServices.js';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: () => ({}) }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: () => {} }));
jest.mock('@react-native-documents/picker', () => ({ types: {} }));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../tests/support/createFakeBlobUtil.js').createFakeBlobUtil()
);

const LAZY_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  'react-native-incall-manager',
  'react-native-maps',
  'react-native-nitro-image',
  'react-native-pdf',
  'react-native-vision-camera',
  'react-native-webrtc',
];

test('provides the same services as the fakes that pages are tested with', () => {
  const serviceNames = Object.keys(createPhoneServices({ crashReporter: {} }));

  expect(serviceNames.sort()).toEqual(Object.keys(createFakeDeviceServices()).sort());
});

test('evaluates no map, camera, image, PDF or WebRTC library at start-up', () => {
  const evaluateLibrary = jest.fn(() => ({}));
  LAZY_LIBRARIES.forEach(name => jest.doMock(name, evaluateLibrary));

  jest.isolateModules(() => {
    jest.requireActual('./createPhoneServices.js').createPhoneServices({ crashReporter: {} });
  });

  expect(evaluateLibrary).not.toHaveBeenCalled();
});
