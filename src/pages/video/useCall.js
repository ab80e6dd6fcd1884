import { getRoomClosingTime } from '@kushal/domain/video/room.js';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { createSignalChannel } from '../../database/video/createSignalChannel.js';
import { useServices } from '../../hooks/useServices.js';
import { selectUserId } from '../../selectors/session.js';
import { createCallSession, INITIAL_CALL_STATE } from './createCallSession.js';

const setTracksEnabled = (tracks, enabled) =>
  tracks.forEach(track => Object.assign(track, { enabled }));

/** Runs the call of `appointment` while `isOpen`, and returns its state and its controls. */
export const useCall = ({ appointment, iceServers, localStream, isOpen }) => {
  const { firestore, webRtc } = useServices();
  const userId = useSelector(selectUserId);
  const sessionRef = useRef(null);
  const [callState, setCallState] = useState(INITIAL_CALL_STATE);
  const [mediaState, setMediaState] = useState({ isCameraOn: true, isMicrophoneOn: true });
  const [facingMode, setFacingMode] = useState('user');

  const startSession = useEffectEvent(() => {
    const isDoctor = userId === appointment.doctorId;
    const channel = createSignalChannel({
      firestore,
      userId,
      peerUserId: isDoctor ? appointment.userId : appointment.doctorId,
      appointmentId: appointment.id,
      closesAt: getRoomClosingTime(appointment),
    });
    return createCallSession({
      channel,
      webRtc,
      iceServers,
      localStream,
      mediaState,
      isOfferer: isDoctor,
      onChange: setCallState,
    });
  });

  useEffect(() => {
    if (!isOpen) return undefined;
    const session = startSession();
    sessionRef.current = session;
    return () => {
      sessionRef.current = null;
      session.close();
    };
  }, [isOpen]);

  const changeMediaState = changes => {
    const nextState = { ...mediaState, ...changes };
    setTracksEnabled(localStream.getVideoTracks(), nextState.isCameraOn);
    setTracksEnabled(localStream.getAudioTracks(), nextState.isMicrophoneOn);
    sessionRef.current?.setMediaState(nextState);
    setMediaState(nextState);
  };

  return {
    ...callState,
    ...mediaState,
    isFrontCamera: facingMode === 'user',
    retry: () => sessionRef.current?.retry(),
    toggleCamera: () => changeMediaState({ isCameraOn: !mediaState.isCameraOn }),
    toggleMicrophone: () => changeMediaState({ isMicrophoneOn: !mediaState.isMicrophoneOn }),
    flipCamera: async () => {
      const nextFacingMode = facingMode === 'user' ? 'environment' : 'user';
      await webRtc.switchCamera(localStream, nextFacingMode);
      setFacingMode(nextFacingMode);
    },
  };
};
