import InCallManager from 'react-native-incall-manager';
import { mediaDevices } from 'react-native-webrtc';

import { getUserMedia, releaseStream, switchCamera } from './phoneWebRtc.js';

jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('react-native-webrtc', () => ({ mediaDevices: { getUserMedia: jest.fn() } }));

beforeEach(() => jest.resetAllMocks());

test('routes audio for a video call once the devices are open', async () => {
  await getUserMedia({ audio: true, video: true });

  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
});

test('does not change the audio route when the devices cannot be opened', async () => {
  mediaDevices.getUserMedia.mockRejectedValue(new Error('Permission denied'));

  await expect(getUserMedia({ audio: true })).rejects.toThrow('Permission denied');
  expect(InCallManager.start).not.toHaveBeenCalled();
});

test('keeps the capture size and drops the device id when it switches camera', async () => {
  const size = { width: 640, height: 480, frameRate: 15 };
  const track = { getSettings: () => ({ ...size, deviceId: '1' }), applyConstraints: jest.fn() };

  await switchCamera({ getVideoTracks: () => [track] }, 'environment');

  expect(track.applyConstraints).toHaveBeenCalledWith({ ...size, facingMode: 'environment' });
});

test('frees the devices and the audio route', () => {
  const stream = { release: jest.fn() };

  releaseStream(stream);

  expect(stream.release).toHaveBeenCalled();
  expect(InCallManager.stop).toHaveBeenCalled();
});
