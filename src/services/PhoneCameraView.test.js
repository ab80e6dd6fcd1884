import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import BlobUtil from 'react-native-blob-util';
import { usePhotoOutput } from 'react-native-vision-camera';

import { PhoneCameraView } from './PhoneCameraView.js';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../tests/support/createFakeBlobUtil.js').createFakeBlobUtil()
);
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
}));

const takePhoto = capturePhotoToFile => {
  const ref = createRef();
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  render(<PhoneCameraView ref={ref} />);
  return ref.current.takePhoto();
};

test('returns the bytes of a photo and removes its file', async () => {
  BlobUtil.files.set('/cache/photo.jpg', 'AQID');

  const bytes = await takePhoto(async () => ({ filePath: '/cache/photo.jpg' }));

  expect(bytes).toEqual(Uint8Array.of(1, 2, 3));
  expect(BlobUtil.files.size).toBe(0);
});

test('rejects with camera_unavailable when the capture fails', async () => {
  const capture = takePhoto(jest.fn().mockRejectedValue(new Error('Camera is closed')));

  await expect(capture).rejects.toMatchObject({ reason: 'camera_unavailable' });
});

test('reports a session error as camera_unavailable', () => {
  const onError = jest.fn();
  render(<PhoneCameraView onError={onError} />);

  fireEvent(screen.root, 'error', new Error('Camera in use'));

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'camera_unavailable' }));
});
