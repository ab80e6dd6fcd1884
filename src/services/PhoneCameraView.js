import { useImperativeHandle } from 'react';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import { DomainError } from '@kushal/domain/common/DomainError.js';

import { readBytes, removePath } from './temporaryFiles.js';

/** Five megapixels keep handwriting legible and fit a low-memory phone. */
const PHOTO_OPTIONS = { targetResolution: CommonResolutions.QHD_4_3, containerFormat: 'jpeg' };

/** A capture to a file, unlike one in memory, records the EXIF orientation on both platforms. */
const capturePhoto = async photoOutput => {
  const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {}).catch(() => {
    throw new DomainError('camera_unavailable');
  });
  try {
    return await readBytes(filePath);
  } finally {
    await removePath(filePath);
  }
};

/** Shows the back camera while it is mounted. The camera permission must be granted first. */
export const PhoneCameraView = ({ ref, style, onError }) => {
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);
  useImperativeHandle(ref, () => ({ takePhoto: () => capturePhoto(photoOutput) }), [photoOutput]);

  return (
    <Camera
      isActive
      enableNativeTapToFocusGesture
      device="back"
      resizeMode="contain"
      outputs={[photoOutput]}
      style={style}
      onError={() => onError?.(new DomainError('camera_unavailable'))}
    />
  );
};
