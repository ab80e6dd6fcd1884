import { CALLABLE_FUNCTION_NAME, FUNCTIONS_REGION } from '@kushal/domain/common/deployment.js';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { createFirestoreMediaStore } from './createFirestoreMediaStore.js';
import { createFirestorePushGateway } from './createFirestorePushGateway.js';

/** A callable waits longer than a read, because it may start a server instance. */
export const TIMEOUTS = { readMs: 8000, callMs: 15000 };

/**
 * `getFunctions(app, region)` cannot build this on a phone: React Native's `URL` accepts any text,
 * so the SDK takes the region's name for a custom domain.
 */
const buildCallableUrl = ({ projectId }, emulators) => {
  const baseUrl = emulators
    ? `http://${emulators.host}:${emulators.ports.functions}/${projectId}/${FUNCTIONS_REGION}`
    : `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
  return `${baseUrl}/${CALLABLE_FUNCTION_NAME}`;
};

/**
 * Builds the services that Firebase provides. `persistence` stores the sign-in, and `emulators`
 * (`{ host, ports }`) replaces Google's servers.
 *
 * Firestore is the largest library, so the services that need it are getters that create it at
 * first use. Combine them with `mergeServices`, because a spread would call them.
 */
export const createFirebaseServices = ({
  firebaseConfig,
  persistence,
  emulators,
  appName,
  timeouts = TIMEOUTS,
}) => {
  const app = initializeApp(firebaseConfig, appName);
  const auth = initializeAuth(app, { persistence });

  if (emulators) {
    const { host, ports } = emulators;
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  }

  const createFirestoreServices = () => {
    const firestore = getFirestore(app);
    if (emulators) connectFirestoreEmulator(firestore, emulators.host, emulators.ports.firestore);
    return {
      firestore,
      mediaStore: createFirestoreMediaStore({ firestore, auth, timeouts }),
      pushGateway: createFirestorePushGateway(firestore),
    };
  };

  let firestoreServices;
  const getFirestoreServices = () => {
    firestoreServices ??= createFirestoreServices();
    return firestoreServices;
  };

  return {
    auth,
    functions: getFunctions(app),
    callableUrl: buildCallableUrl(firebaseConfig, emulators),
    timeouts,
    get firestore() {
      return getFirestoreServices().firestore;
    },
    get mediaStore() {
      return getFirestoreServices().mediaStore;
    },
    get pushGateway() {
      return getFirestoreServices().pushGateway;
    },
  };
};
