import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';

import { DomainError } from '@kushal/domain/common/DomainError.js';

import { getDirectory, readBytes, toFileUri, withTemporaryFile } from './temporaryFiles.js';

/** This library subsamples while it decodes and reads EXIF orientation, but only from a file. */
const resizeOnAndroid = (bytes, { maxDimension, quality, rotationDegrees }) =>
  withTemporaryFile('source', bytes, async path => {
    const keepMetadata = false;
    const resized = await ImageResizer.createResizedImage(
      toFileUri(path),
      maxDimension,
      maxDimension,
      'JPEG',
      quality,
      rotationDegrees,
      getDirectory(path),
      keepMetadata,
      { mode: 'contain', onlyScaleDown: true }
    );
    return readBytes(resized.path);
  });

/** UIImage applies EXIF orientation when it is drawn, so the image is resized even at scale 1. */
const resizeOnIos = async (bytes, { maxDimension, quality, rotationDegrees }) => {
  const source = await withTemporaryFile('source', bytes, async path => {
    const image = await Images.loadFromFileAsync(path);
    const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
    return image.resizeAsync(Math.round(image.width * scale), Math.round(image.height * scale));
  });
  const rotated = rotationDegrees ? await source.rotateAsync(rotationDegrees, false) : source;
  const { buffer } = await rotated.toEncodedImageDataAsync('jpg', quality);
  return new Uint8Array(buffer);
};

/**
 * Returns an upright JPEG without metadata. `quality` is from 0 to 100. Each platform has its own
 * library: see react-native.config.cjs.
 */
export const resizeImage = async (bytes, { maxDimension, quality, rotationDegrees = 0 }) => {
  const resize = Platform.OS === 'android' ? resizeOnAndroid : resizeOnIos;
  try {
    return await resize(bytes, { maxDimension, quality, rotationDegrees });
  } catch {
    throw new DomainError('unreadable_image');
  }
};
