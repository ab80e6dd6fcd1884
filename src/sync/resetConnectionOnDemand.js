import { addListener } from '@reduxjs/toolkit';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { retryRequested } from '../reducers/outbox.js';
import { connectionChanged, reconnectionRequested } from '../reducers/runtime.js';

const needsReset = action =>
  reconnectionRequested.match(action) ||
  retryRequested.match(action) ||
  (connectionChanged.match(action) && action.payload);

/**
 * Reopens Firestore's streams when the phone reconnects and when the user retries. On a phone the
 * SDK gets no network events, and fails every read until its backoff of up to a minute has passed.
 */
export const resetConnectionOnDemand =
  () =>
  (dispatch, getState, { firestore }) =>
    dispatch(
      addListener({
        predicate: needsReset,
        // The SDK runs calls in order, so a read that starts after this line uses the new streams.
        effect: () => Promise.all([disableNetwork(firestore), enableNetwork(firestore)]),
      })
    );
