import { FUNCTIONS_REGION } from '@kushal/domain/common/deployment.js';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { createFirestoreMediaStore } from './createFirestoreMediaStore.js';
import { createFirestorePushGateway } from './createFirestorePushGateway.js';

/** A callable waits longer than a read, because it may start a server instance. */
export const TIMEOUTS = { readMs: 8000, callMs: 15000 };

/**
 * Builds the services that Firebase provides. `persistence` stores the sign-in, and `emulators`
 * (`{ host, ports }`) replaces Google's servers.
 */
export const createFirebaseServices = ({ firebaseConfig, persistence, emulators, appName }) => {
  const app = initializeApp(firebaseConfig, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);

  if (emulators) {
    const { host, ports } = emulators;
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, ports.firestore);
    connectFunctionsEmulator(functions, host, ports.functions);
  }

  return {
    auth,
    firestore,
    functions,
    mediaStore: createFirestoreMediaStore({ firestore, auth, timeouts: TIMEOUTS }),
    pushGateway: createFirestorePushGateway(firestore),
    timeouts: TIMEOUTS,
  };
};
