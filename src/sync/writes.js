import { addListener } from '@reduxjs/toolkit';

import { writeQueued } from '../reducers/outbox.js';
import { selectPendingEntries } from '../selectors/outbox.js';
import { createId } from '../utilities/createId.js';
import { withTimeout } from '../utilities/withTimeout.js';

/** A field value that the server replaces with its own time. Unlike the SDK's, it is JSON. */
export const SERVER_TIMESTAMP = { isServerTimestamp: true };

/** Each of these thunks resolves once the write is in the device's storage. */
const createWriteAction =
  operation =>
  (collectionName, documentId, fields = null) =>
  (dispatch, getState, { flushStorage }) => {
    const entry = { id: createId(), collectionName, documentId, operation, fields };
    dispatch(writeQueued({ ...entry, queuedAt: Date.now(), refusalReason: null }));
    return flushStorage();
  };

export const queueSet = createWriteAction('set');
export const queueUpdate = createWriteAction('update');
export const queueDelete = createWriteAction('delete');

/** Queues a document that the rules allow to be created but never updated, such as a message. */
export const queueCreate = createWriteAction('create');

/**
 * Resolves when no write is pending, or rejects with `unreachable`. Await it before a callable
 * that refers to a document which the user may have just written.
 */
export const waitForOutbox =
  () =>
  async (dispatch, getState, { timeouts }) => {
    const isEmpty = state => selectPendingEntries(state).length === 0;
    if (isEmpty(getState())) return;
    let removeListener;
    const emptied = new Promise(resolve => {
      const predicate = (action, state) => isEmpty(state);
      removeListener = dispatch(addListener({ predicate, effect: () => resolve() }));
    });
    const timeoutMs = getState().runtime.isOnline ? timeouts.readMs : 0;
    await withTimeout(emptied, timeoutMs).finally(removeListener);
  };
