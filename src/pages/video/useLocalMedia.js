import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices.js';

/** A small picture at a low frame rate suits a weak signal and a low-end phone. */
const MEDIA_CONSTRAINTS = {
  audio: true,
  video: { facingMode: 'user', width: 640, height: 480, frameRate: 15 },
};

const openMedia = async ({ permissions, webRtc }) => {
  for (const name of ['camera', 'microphone']) {
    const status = await permissions.request(name);
    if (status !== 'granted') return { status, stream: null };
  }
  return { status: 'ready', stream: await webRtc.getUserMedia(MEDIA_CONSTRAINTS) };
};

/**
 * Holds the camera and the microphone while mounted. `status` is opening, ready, or the permission
 * status that stops it: denied, blocked or unavailable.
 */
export const useLocalMedia = () => {
  const { permissions, webRtc } = useServices();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [media, setMedia] = useState({ status: 'opening', stream: null });

  useEffect(() => {
    const request = openMedia({ permissions, webRtc }).catch(() => ({
      status: 'unavailable',
      stream: null,
    }));
    request.then(setMedia);
    return () => {
      request.then(({ stream }) => stream && webRtc.releaseStream(stream));
    };
  }, [permissions, webRtc, attemptIndex]);

  const retry = () => {
    setMedia({ status: 'opening', stream: null });
    setAttemptIndex(attemptIndex + 1);
  };

  return { ...media, retry };
};
