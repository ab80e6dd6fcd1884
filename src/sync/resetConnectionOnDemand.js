import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { retryRequested } from '../reducers/outbox.js';
import { connectionChanged, reconnectionRequested } from '../reducers/runtime.js';
import { selectUserId } from '../selectors/session.js';

const isRetry = isAnyOf(reconnectionRequested, retryRequested);

/** A retry does not reset a live connection, because a reset would restart a slow transfer. */
const needsReset = (action, state) =>
  (isRetry(action) && !(selectUserId(state) && state.runtime.isServerConnected)) ||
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
