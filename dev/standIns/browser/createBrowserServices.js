import { consoleCrashReporter } from '../consoleCrashReporter.js';
import { BrowserCameraView } from './BrowserCameraView.js';
import { BrowserDatePicker } from './BrowserDatePicker.js';
import { BrowserMapView } from './BrowserMapView.js';
import { BrowserPdfView } from './BrowserPdfView.js';
import { browserDocumentPicker, browserFileExporter } from './browserFiles.js';
import { browserImageResizer } from './browserImageResizer.js';
import { browserLocation, browserPermissions } from './browserPermissions.js';
import { browserWebRtc } from './browserWebRtc.js';
import { createBrowserNotificationScheduler } from './createBrowserNotificationScheduler.js';

const storage = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

const networkMonitor = {
  subscribe: listener => {
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

/** The preview has no dialer, map app or UPI app, so it logs the URL and stays on the page. */
const linking = {
  openUrl: async url => {
    console.info(`linking.openUrl: ${url}`);
    return true;
  },
};

/** Returns the browser's equivalent of each device service. */
export const createBrowserServices = () => ({
  storage,
  networkMonitor,
  crashReporter: consoleCrashReporter,
  linking,
  notificationScheduler: createBrowserNotificationScheduler(),
  permissions: browserPermissions,
  location: browserLocation,
  documentPicker: browserDocumentPicker,
  imageResizer: browserImageResizer,
  fileExporter: browserFileExporter,
  webRtc: browserWebRtc,
  CameraView: BrowserCameraView,
  DatePicker: BrowserDatePicker,
  MapView: BrowserMapView,
  PdfView: BrowserPdfView,
});
