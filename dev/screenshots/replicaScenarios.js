import { dispatchAction } from '../preview/openPreview.js';

/** Returns a step that leaves the page like a new phone, which has not received `collectionName`. */
const clearReplica = collectionName => async page => {
  await page.waitForFunction(
    name => window.kushal.store.getState().replica.receivedAt[name],
    collectionName
  );
  await page.evaluate(() => window.kushal.disableFirestore());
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
