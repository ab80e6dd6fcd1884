import { getBackoffDelay } from '@kushal/domain/common/backoff.js';
import { onSnapshot } from 'firebase/firestore';

import { readSnapshot } from './documents.js';

const BACKOFF = { baseMs: 1000, maximumMs: 60000 };

const readResult = snapshot =>
  snapshot.docs ? snapshot.docs.map(readSnapshot) : readSnapshot(snapshot);

/**
 * Listens to a query or a document reference, and returns a function that stops listening.
 *
 * `onData` gets only results that the server confirmed. `onOffline` is called when Firestore has
 * neither a connection nor a cached result. `onConnectionChange(isConnected)` follows each snapshot's
 * source. After `onError`, the listener resubscribes.
 */
export const listenWithBackoff = (source, { onData, onOffline, onConnectionChange, onError }) => {
  let attemptIndex = 0;
  let isStopped = false;
  let retryTimer;
  let unsubscribe;

  const handleSnapshot = snapshot => {
    onConnectionChange?.(!snapshot.metadata.fromCache);
    if (!snapshot.metadata.fromCache) {
      attemptIndex = 0;
      onData(readResult(snapshot));
    } else if (snapshot.empty ?? !snapshot.exists()) {
      onOffline?.();
    }
  };

  const subscribe = () => {
    unsubscribe = onSnapshot(source, { includeMetadataChanges: true }, handleSnapshot, error => {
      if (isStopped) return;
      retryTimer = setTimeout(subscribe, getBackoffDelay(attemptIndex, BACKOFF));
      attemptIndex += 1;
      onError?.(error);
    });
  };

  subscribe();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
};
