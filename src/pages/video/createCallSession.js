import { SECOND_MS } from '@kushal/domain/common/time.js';
import { nanoid } from '@reduxjs/toolkit';

import { createPeerLink } from './createPeerLink.js';

export const CONNECTION_TIMEOUT_MS = 25 * SECOND_MS;

/** ICE often recovers from a short loss of signal by itself. */
export const RECOVERY_TIMEOUT_MS = 8 * SECOND_MS;

const EMPTY_NEGOTIATION = { peerSessionId: null, sdp: null, candidates: [] };

/** `status` is waiting, connecting, connected, reconnecting or failed. */
export const INITIAL_CALL_STATE = {
  status: 'waiting',
  remoteStream: null,
  isPeerCameraOn: true,
  isPeerMicrophoneOn: true,
};

/**
 * Runs one participant's side of a call over `channel` (see createSignalChannel).
 *
 * Each join or retry has a new `sessionId`, and a signal names the peer's session that it answers.
 * A new session on either side therefore replaces the connection on both, and a signal left by a
 * killed app, which answers no current session, counts as an absent peer.
 */
export const createCallSession = ({ channel, mediaState, onChange, ...linkOptions }) => {
  let state = INITIAL_CALL_STATE;
  let signal = { ...EMPTY_NEGOTIATION, ...mediaState, sessionId: null };
  let peerSignal = null;
  let link = null;
  let timer = null;

  const updateState = changes => {
    state = { ...state, ...changes };
    onChange(state);
  };

  const updateSignal = changes => {
    signal = { ...signal, ...changes };
    channel.publish(signal);
  };

  const startTimer = (callback, delayMs) => {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  };

  const closeLink = () => {
    clearTimeout(timer);
    link?.close();
    link = null;
  };

  const failCall = () => {
    closeLink();
    updateState({ status: 'failed', remoteStream: null });
  };

  const handleIceState = iceState => {
    const hasConnected = state.remoteStream && ['connected', 'reconnecting'].includes(state.status);
    if (iceState === 'connected' || iceState === 'completed') {
      clearTimeout(timer);
      updateState({ status: 'connected' });
    } else if (iceState === 'disconnected' && hasConnected) {
      updateState({ status: 'reconnecting' });
      startTimer(rejoinAfterDrop, RECOVERY_TIMEOUT_MS);
    } else if (iceState === 'failed') {
      (hasConnected ? rejoinAfterDrop : failCall)();
    }
  };

  const openLink = () => {
    link = createPeerLink({
      ...linkOptions,
      onSignal: updateSignal,
      onIceState: handleIceState,
      onRemoteStream: remoteStream => updateState({ remoteStream }),
    });
  };

  /** Starts over with the peer's current session, or waits when the peer is absent. */
  const resetNegotiation = (sessionId, status) => {
    closeLink();
    updateSignal({ ...EMPTY_NEGOTIATION, sessionId, peerSessionId: peerSignal?.sessionId ?? null });
    updateState({ status, remoteStream: null });
    if (peerSignal) openLink();
  };

  const rejoinAfterDrop = () => {
    resetNegotiation(nanoid(), 'reconnecting');
    startTimer(failCall, CONNECTION_TIMEOUT_MS);
  };

  const handlePeerSignal = nextSignal => {
    peerSignal = nextSignal;
    if ((peerSignal?.sessionId ?? null) !== signal.peerSessionId) {
      resetNegotiation(signal.sessionId, 'waiting');
    }
    if (!link || peerSignal.peerSessionId !== signal.sessionId) return;

    updateState({
      isPeerCameraOn: peerSignal.isCameraOn,
      isPeerMicrophoneOn: peerSignal.isMicrophoneOn,
    });
    if (state.status === 'waiting') {
      updateState({ status: 'connecting' });
      startTimer(failCall, CONNECTION_TIMEOUT_MS);
    }
    link.receiveSignal(peerSignal);
  };

  const joinCall = () => resetNegotiation(nanoid(), 'waiting');

  channel.open({ onPeerSignal: handlePeerSignal, onError: failCall });
  joinCall();

  return {
    retry: joinCall,
    setMediaState: updateSignal,
    close: () => {
      closeLink();
      channel.close();
    },
  };
};
