import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import { DomainError } from '@kushal/domain/common/DomainError.js';

import { BrowserVideoView } from './BrowserVideoView.js';
import { encodeJpeg } from './browserImageResizer.js';
import { browserWebRtc } from './browserWebRtc.js';

const PHOTO_QUALITY = 90;

const captureFrame = async video => {
  if (video.readyState < video.HAVE_CURRENT_DATA) {
    await new Promise(resolve => {
      video.addEventListener('loadeddata', resolve, { once: true });
    });
  }
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d').drawImage(video, 0, 0);
  return encodeJpeg(canvas, PHOTO_QUALITY);
};

/** Shows the computer's camera while it is mounted. */
export const BrowserCameraView = ({ ref, style, onError }) => {
  const videoRef = useRef(null);
  const [stream, setStream] = useState(null);
  const reportFailure = useEffectEvent(() => onError?.(new DomainError('camera_unavailable')));

  useImperativeHandle(ref, () => ({ takePhoto: () => captureFrame(videoRef.current) }), []);

  useEffect(() => {
    const request = browserWebRtc.getUserMedia({ video: { facingMode: 'environment' } });
    request.then(setStream, () => reportFailure());
    return () => {
      request.then(browserWebRtc.releaseStream, () => {});
    };
  }, []);

  return <BrowserVideoView ref={videoRef} stream={stream} style={style} />;
};
