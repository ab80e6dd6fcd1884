import { BrowserVideoView } from './BrowserVideoView.js';

export const browserWebRtc = {
  createPeerConnection: configuration => new RTCPeerConnection(configuration),
  getUserMedia: constraints => navigator.mediaDevices.getUserMedia(constraints),
  // A computer usually has one camera, which keeps running.
  switchCamera: (stream, facingMode) => stream.getVideoTracks()[0].applyConstraints({ facingMode }),
  releaseStream: stream => stream.getTracks().forEach(track => track.stop()),
  VideoView: BrowserVideoView,
};
