import { View } from 'react-native';

const createFakeStream = () => {
  const tracks = ['audio', 'video'].map(kind => ({ kind, enabled: true, stop: jest.fn() }));
  return {
    getTracks: () => tracks,
    getAudioTracks: () => tracks.filter(track => track.kind === 'audio'),
    getVideoTracks: () => tracks.filter(track => track.kind === 'video'),
  };
};

/** An RTCPeerConnection that carries no media. A test raises its events with the `emit…` methods. */
const createFakePeerConnection = configuration => {
  const listeners = new Map();
  const emit = (type, event) => listeners.get(type)?.(event);
  const connection = {
    configuration,
    iceConnectionState: 'new',
    localDescription: null,
    remoteDescription: null,
    addEventListener: (type, listener) => listeners.set(type, listener),
    addTrack: jest.fn(),
    addIceCandidate: jest.fn(async () => {}),
    createOffer: jest.fn(async () => ({ type: 'offer', sdp: 'offer-sdp' })),
    createAnswer: jest.fn(async () => ({ type: 'answer', sdp: 'answer-sdp' })),
    setLocalDescription: jest.fn(async description => {
      connection.localDescription = description;
    }),
    setRemoteDescription: jest.fn(async description => {
      connection.remoteDescription = description;
    }),
    close: jest.fn(),
    emitIceState: iceState => {
      connection.iceConnectionState = iceState;
      emit('iceconnectionstatechange', {});
    },
    emitCandidate: candidate => emit('icecandidate', { candidate }),
    emitTrack: () => emit('track', { streams: [createFakeStream()] }),
  };
  return connection;
};

const VideoView = props => <View testID="video-view" {...props} />;

/** Returns a `webRtc` service that lists what it created in `connections` and `streams`. */
export const createFakeWebRtc = () => {
  const connections = [];
  const streams = [];
  return {
    connections,
    streams,
    createPeerConnection: jest.fn(configuration => {
      connections.push(createFakePeerConnection(configuration));
      return connections.at(-1);
    }),
    getUserMedia: jest.fn(async () => {
      streams.push(createFakeStream());
      return streams.at(-1);
    }),
    switchCamera: jest.fn(async () => {}),
    releaseStream: jest.fn(stream => stream.getTracks().forEach(track => track.stop())),
    VideoView,
  };
};
