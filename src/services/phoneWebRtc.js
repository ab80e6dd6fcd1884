import InCallManager from 'react-native-incall-manager';
import { RTCPeerConnection, RTCView, mediaDevices } from 'react-native-webrtc';

export const createPeerConnection = configuration => new RTCPeerConnection(configuration);

/** Opens the devices, routes audio to the speaker or a headset, and keeps the screen on. */
export const getUserMedia = async constraints => {
  const stream = await mediaDevices.getUserMedia(constraints);
  InCallManager.start({ media: 'video' });
  return stream;
};

/** Constraints that are left out return to the library's defaults, so the size is passed again. */
export const switchCamera = (stream, facingMode) => {
  const [track] = stream.getVideoTracks();
  const { width, height, frameRate } = track.getSettings();
  return track.applyConstraints({ width, height, frameRate, facingMode });
};

/** In this library `track.stop()` only disables a track; `release()` frees the device. */
export const releaseStream = stream => {
  stream.release();
  InCallManager.stop();
};

/** `isOverlay` draws the view above another video, as Android needs for two surfaces. */
export const VideoView = ({ stream, isMirrored = false, isOverlay = false, style }) => (
  <RTCView
    streamURL={stream.toURL()}
    mirror={isMirrored}
    objectFit="cover"
    zOrder={isOverlay ? 1 : 0}
    style={style}
  />
);
