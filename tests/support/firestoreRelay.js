import { once } from 'node:events';

import { getPorts, LOOPBACK_HOST } from '../../dev/environment.js';
import { createGrpcProxy } from './createGrpcProxy.js';
import { checkGrpcFraming } from './checkGrpcFraming.js';

/** Returns the ports to which an app under test connects: Firestore's is the relay's. */
export const getClientPorts = () => ({
  ...getPorts(),
  firestore: Number(process.env.FIRESTORE_RELAY_PORT),
});

/**
 * Jest's `globalSetup`. During concurrent writes the Firestore emulator sometimes corrupts a
 * listener's gRPC stream (firebase/firebase-tools#8654). The SDK reads that as RESOURCE_EXHAUSTED
 * and waits a minute. The relay ends such a stream as UNAVAILABLE, so the SDK resumes it at once.
 */
export default async function startFirestoreRelay() {
  const server = createGrpcProxy({ port: getPorts().firestore, transformData: checkGrpcFraming });
  await once(server.listen(0, LOOPBACK_HOST).unref(), 'listening');
  process.env.FIRESTORE_RELAY_PORT = server.address().port;
}
