import { dispatchAction } from '../preview/openPreview.js';

/** Stops the server's updates, without the status bar that a lost connection brings. */
export const freezeReplica = async page => {
  await page.evaluate(() => window.kushal.disableFirestore());
  await page.waitForFunction(
    () => window.kushal.store.getState().runtime.isServerConnected === false
  );
  await dispatchAction(page, 'runtime/serverConnectionChanged', true);
};

/** Returns a step that leaves the page like a new phone, which has not received `collectionName`. */
const clearReplica = collectionName => async page => {
  await page.waitForFunction(
    name => window.kushal.store.getState().replica.receivedAt[name],
    collectionName
  );
  await freezeReplica(page);
  await dispatchAction(page, 'replica/documentsReceived', {
    collectionName,
    documents: [],
    receivedAt: null,
  });
};

/** Returns the patient's loading and error scenarios of `route`, which reads the replica. */
export const listReplicaScenarios = (route, collectionName) =>
  ['loading', 'error'].map(state => ({
    route,
    state,
    login: 'patient',
    setUp: clearReplica(collectionName),
  }));
