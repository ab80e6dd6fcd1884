import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';

import { App } from '../App.js';
import { createAuthStorage } from '../authentication/createAuthStorage.js';
import { createAppStore } from '../store.js';
import { mergeServices } from '../utilities/mergeServices.js';
import { createFirebaseServices } from './createFirebaseServices.js';
import { createPhoneServices } from './createPhoneServices.js';

/**
 * Builds the phone's services and its one store, and registers the app. `config` is
 * `{ firebase, supportPhone, grievanceEmail }`.
 */
export const registerPhoneApp = ({ config, crashReporter, emulators }) => {
  const phoneServices = createPhoneServices({ crashReporter });
  const services = mergeServices(
    { config },
    phoneServices,
    createFirebaseServices({
      firebaseConfig: config.firebase,
      persistence: getReactNativePersistence(createAuthStorage(phoneServices.storage)),
      emulators,
    })
  );
  const { store, persistor } = createAppStore(services);

  const PhoneApp = () => <App services={services} store={store} persistor={persistor} />;
  AppRegistry.registerComponent('Kushal', () => PhoneApp);
};
