import { buildSignalId } from '@kushal/domain/video/room.js';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';

import { listenWithBackoff } from '../listenWithBackoff.js';

/**
 * Writes the user's signal document and follows the peer's. Signals bypass the outbox, because
 * they are useless after a restart.
 */
export const createSignalChannel = ({ firestore, appointmentId, closesAt, userId, peerUserId }) => {
  const getReference = ownerId =>
    doc(firestore, 'callSignals', buildSignalId(appointmentId, ownerId));
  let unsentSignal = null;
  let isWriting = false;
  let reportError;
  let stopListening;

  /** Changes made during a write are merged into the next one, which saves data on a slow link. */
  const writeSignals = async () => {
    isWriting = true;
    while (unsentSignal) {
      const fields = { ...unsentSignal, userId, appointmentId, closesAt };
      unsentSignal = null;
      await setDoc(getReference(userId), fields).catch(handleError);
    }
    isWriting = false;
  };

  const handleError = error => reportError?.(error);

  return {
    open: ({ onPeerSignal, onError }) => {
      reportError = onError;
      stopListening = listenWithBackoff(getReference(peerUserId), { onData: onPeerSignal });
    },
    publish: signal => {
      unsentSignal = signal;
      if (!isWriting) writeSignals();
    },
    close: () => {
      unsentSignal = null;
      reportError = null;
      stopListening();
      // The deleteExpiredSignals job removes the document if this fails.
      deleteDoc(getReference(userId)).catch(() => {});
    },
  };
};
