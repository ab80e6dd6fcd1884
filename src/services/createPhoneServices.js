import 'react-native-get-random-values';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { PhoneDatePicker } from './PhoneDatePicker.js';
import { createLazyView } from './createLazyView.js';
import { createLocation } from './createLocation.js';
import { createNetworkMonitor } from './createNetworkMonitor.js';
import { createNotifeeScheduler } from './createNotifeeScheduler.js';
import { createPartitionedStorage } from './createPartitionedStorage.js';
import { documentPicker } from './documentPicker.js';
import { fileExporter } from './fileExporter.js';
import { linking } from './linking.js';
import { permissions } from './permissions.js';
import { clearTemporaryFiles } from './temporaryFiles.js';

const importWebRtc = () => import('./phoneWebRtc.js');

const createLazyFunction =
  (importModule, exportName) =>
  async (...parameters) =>
    (await importModule())[exportName](...parameters);

/**
 * Returns the phone's device services. The map, camera, image, PDF and WebRTC libraries load native
 * code when they are evaluated, so each is imported at its first use and not at start-up.
 */
export const createPhoneServices = ({ crashReporter }) => {
  clearTemporaryFiles();

  return {
    crashReporter,
    storage: createPartitionedStorage(createAsyncStorage('kushal')),
    networkMonitor: createNetworkMonitor(),
    notificationScheduler: createNotifeeScheduler(),
    permissions,
    location: createLocation(permissions),
    linking,
    documentPicker,
    fileExporter,
    imageResizer: {
      resizeImage: createLazyFunction(() => import('./imageResizer.js'), 'resizeImage'),
    },
    webRtc: {
      createPeerConnection: createLazyFunction(importWebRtc, 'createPeerConnection'),
      getUserMedia: createLazyFunction(importWebRtc, 'getUserMedia'),
      switchCamera: createLazyFunction(importWebRtc, 'switchCamera'),
      releaseStream: createLazyFunction(importWebRtc, 'releaseStream'),
      VideoView: createLazyView(importWebRtc, 'VideoView'),
    },
    DatePicker: PhoneDatePicker,
    CameraView: createLazyView(() => import('./PhoneCameraView.js'), 'PhoneCameraView'),
    MapView: createLazyView(() => import('./PhoneMapView.js'), 'PhoneMapView'),
    PdfView: createLazyView(() => import('./PhonePdfView.js'), 'PhonePdfView'),
  };
};
