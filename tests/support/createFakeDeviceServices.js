import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { DomainError } from '@kushal/domain/common/DomainError.js';

import { createFakeWebRtc } from './createFakeWebRtc.js';
import { createTestNotificationScheduler } from './createTestNotificationScheduler.js';

/** The start and end markers of a JPEG, around an empty JFIF segment. */
export const FAKE_JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x00, 0x02, 0xff, 0xd9);

const createMemoryStorage = () => {
  const items = new Map();
  return {
    getItem: jest.fn(async key => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => {
      items.set(key, value);
    }),
    removeItem: jest.fn(async key => {
      items.delete(key);
    }),
    getAllKeys: jest.fn(async () => [...items.keys()]),
  };
};

const createFakeNetworkMonitor = () => {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe: listener => {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline: value => {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
};

const createFakeCameraView = takePhoto => {
  const CameraView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ takePhoto }), []);
    return <View testID="camera-view" {...props} />;
  };
  CameraView.takePhoto = takePhoto;
  return CameraView;
};

const DatePicker = props => <View testID="date-picker" {...props} />;
const MapView = props => <View testID="map-view" {...props} />;
const PdfView = props => <View testID="pdf-view" {...props} />;

const getDefaultPermissionStatus = async name => (name === 'location' ? 'denied' : 'granted');

/**
 * Returns device services that a test controls. Methods are Jest mocks, and each component is a
 * View that exposes its props: `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`.
 * By default the device is online, location is denied and the document picker is cancelled.
 */
export const createFakeDeviceServices = () => ({
  storage: createMemoryStorage(),
  networkMonitor: createFakeNetworkMonitor(),
  crashReporter: { leaveBreadcrumb: jest.fn(), reportError: jest.fn() },
  permissions: {
    check: jest.fn(getDefaultPermissionStatus),
    request: jest.fn(getDefaultPermissionStatus),
    openSettings: jest.fn(async () => {}),
  },
  location: {
    getCurrentPosition: jest.fn(async () => {
      throw new DomainError('location_denied');
    }),
  },
  linking: { openUrl: jest.fn(async () => true) },
  documentPicker: { pickFile: jest.fn(async () => null) },
  imageResizer: { resizeImage: jest.fn(async () => FAKE_JPEG_BYTES) },
  fileExporter: { saveFile: jest.fn(async () => true) },
  notificationScheduler: createTestNotificationScheduler(),
  webRtc: createFakeWebRtc(),
  CameraView: createFakeCameraView(jest.fn(async () => FAKE_JPEG_BYTES)),
  DatePicker,
  MapView,
  PdfView,
});
