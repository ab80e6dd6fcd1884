import { deleteApp } from 'firebase/app';
import { disableNetwork } from 'firebase/firestore';

/**
 * Deletes the Firebase app of `services`. Its streams close first, because grpc-js 1.9 loops
 * forever when a channel closes under a call that is still starting.
 */
export const closeFirebaseServices = async ({ auth, firestore }) => {
  await disableNetwork(firestore);
  await new Promise(setImmediate);
  await deleteApp(auth.app);
};
