import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

/** Plays a MediaStream. `isMuted` stops the echo of the user's own microphone. */
export const BrowserVideoView = ({ ref, stream, isMirrored = false, isMuted = false, style }) => {
  const videoRef = useRef(null);
  useImperativeHandle(ref, () => videoRef.current, []);

  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <View style={style}>
      {/* eslint-disable-next-line jsx-a11y/media-has-caption -- A live stream has no captions. */}
      <video
        ref={videoRef}
        autoPlay
        playsInline
        muted={isMuted}
        style={{ ...VIDEO_STYLE, transform: isMirrored ? 'scaleX(-1)' : 'none' }}
      />
    </View>
  );
};
