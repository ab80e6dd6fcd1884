import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { Images } from 'react-native-nitro-image';

import { resizeImage } from './imageResizer.js';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../tests/support/createFakeBlobUtil.js').createFakeBlobUtil()
);
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));

const SOURCE_BYTES = Uint8Array.of(9);
const OPTIONS = { maxDimension: 2000, quality: 80, rotationDegrees: 90 };

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    ImageResizer.createResizedImage.mockImplementation(async (...parameters) => {
      const path = `${parameters[6]}/resized.JPEG`;
      BlobUtil.files.set(path, 'AQID');
      return { path };
    });
  });

  test('scales down to a JPEG without metadata', async () => {
    expect(await resizeImage(SOURCE_BYTES, OPTIONS)).toEqual(Uint8Array.of(1, 2, 3));
    expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
      expect.stringMatching(/^file:/),
      2000,
      2000,
      'JPEG',
      80,
      90,
      expect.any(String),
      false,
      { mode: 'contain', onlyScaleDown: true }
    );
  });

  test('removes the source and output files', async () => {
    await resizeImage(SOURCE_BYTES, OPTIONS);

    expect(BlobUtil.files.size).toBe(0);
  });

  test('rejects with unreadable_image when decoding fails', async () => {
    ImageResizer.createResizedImage.mockRejectedValue(new Error('Unable to load source image'));

    await expect(resizeImage(SOURCE_BYTES, OPTIONS)).rejects.toMatchObject({
      reason: 'unreadable_image',
    });
  });
});

describe('on iOS', () => {
  /** An image that encodes to its own width and height, in hundreds of pixels. */
  const createImage = (width, height) => ({
    width,
    height,
    resizeAsync: async (...size) => createImage(...size),
    rotateAsync: async () => createImage(height, width),
    toEncodedImageDataAsync: async () => Uint8Array.of(width / 100, height / 100),
  });

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('fits the image within maxDimension and rotates it', async () => {
    Images.loadFromFileAsync.mockResolvedValue(createImage(4000, 3000));

    expect(await resizeImage(SOURCE_BYTES, OPTIONS)).toEqual(Uint8Array.of(15, 20));
  });

  test('does not enlarge a small image', async () => {
    Images.loadFromFileAsync.mockResolvedValue(createImage(800, 600));

    expect(await resizeImage(SOURCE_BYTES, { maxDimension: 2000, quality: 80 })).toEqual(
      Uint8Array.of(8, 6)
    );
  });
});
