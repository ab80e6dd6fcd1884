import { getBackoffDelay } from '@kushal/domain/common/backoff.js';
import { addListener, isAnyOf } from '@reduxjs/toolkit';

import {
  retryRequested,
  writeAcknowledged,
  writeQueued,
  writeRefused,
  writeStalled,
} from '../reducers/outbox.js';
import { connectionChanged } from '../reducers/runtime.js';
import { selectPendingEntries } from '../selectors/outbox.js';
import { selectIsOnline } from '../selectors/runtime.js';
import { reportAppError } from '../utilities/toAppError.js';
import { sendEntry } from './sendEntry.js';

const BACKOFF = { baseMs: 2000, maximumMs: 60000 };

/**
 * Sends the pending entries one at a time, in order, until the returned function is called.
 * An unreachable server stalls the queue. A refused entry does not block the rest.
 */
export const runOutbox =
  () =>
  (dispatch, getState, { firestore, timeouts, crashReporter }) => {
    let isSending = false;
    let isStopped = false;
    let stallCount = 0;
    let retryTimer;
    let stallTimer;

    const getOutcomeAction = async entry => {
      // The SDK resends a write until it is answered, so a slow one is reported but not abandoned.
      stallTimer = setTimeout(() => dispatch(writeStalled()), timeouts.readMs);
      try {
        await sendEntry(firestore, entry);
        return writeAcknowledged({ entry, acknowledgedAt: Date.now() });
      } catch (error) {
        const { reason } = reportAppError(error, crashReporter);
        return reason === 'unreachable'
          ? writeStalled()
          : writeRefused({ entryId: entry.id, reason });
      } finally {
        clearTimeout(stallTimer);
      }
    };

    const sendNextEntry = async () => {
      const [entry] = selectPendingEntries(getState());
      if (!entry || isSending || isStopped || !selectIsOnline(getState())) return;
      clearTimeout(retryTimer);

      isSending = true;
      const outcomeAction = await getOutcomeAction(entry);
      isSending = false;
      if (isStopped) return;
      dispatch(outcomeAction);

      if (writeStalled.match(outcomeAction)) {
        retryTimer = setTimeout(sendNextEntry, getBackoffDelay(stallCount, BACKOFF));
        stallCount += 1;
      } else {
        stallCount = 0;
        sendNextEntry();
      }
    };

    const matcher = isAnyOf(writeQueued, retryRequested, connectionChanged);
    const removeListener = dispatch(addListener({ matcher, effect: sendNextEntry }));
    sendNextEntry();

    return () => {
      isStopped = true;
      clearTimeout(stallTimer);
      clearTimeout(retryTimer);
      removeListener();
    };
  };
