import { browserSessionPersistence, signInWithCustomToken } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { AppRegistry, Dimensions } from 'react-native';

import { App } from '../src/App.js';
import { createFirebaseServices } from '../src/services/createFirebaseServices.js';
import { createAppStore } from '../src/store.js';
import { DEV_APP_CONFIG, getPorts, LOOPBACK_HOST } from './environment.js';
import { createBrowserServices } from './standIns/browser/createBrowserServices.js';

const ports = getPorts(Number(window.location.port) - getPorts(0).preview);

// The sign-in and the store belong to the tab, so that two tabs can be a patient and a doctor.
const services = {
  config: DEV_APP_CONFIG,
  ...createFirebaseServices({
    firebaseConfig: DEV_APP_CONFIG.firebase,
    persistence: browserSessionPersistence,
    emulators: { host: LOOPBACK_HOST, ports },
  }),
  ...createBrowserServices(),
};
const { store, persistor, rehydration } = createAppStore(services);

const PreviewApp = () => <App services={services} store={store} persistor={persistor} />;
AppRegistry.registerComponent('Kushal', () => PreviewApp);
AppRegistry.runApplication('Kushal', { rootTag: document.getElementById('root') });

/** Browser tests and the screenshot capture drive the preview through this object. */
window.kushal = {
  store,
  services,
  rehydration,
  signIn: token => signInWithCustomToken(services.auth, token),
  // A browser always reports 1. A layout reads the new value at its next render.
  setFontScale: fontScale => Object.assign(Dimensions.get('window'), { fontScale }),
  disableFirestore: () => disableNetwork(services.firestore),
};
