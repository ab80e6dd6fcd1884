import { DomainError } from '@kushal/domain/common/DomainError.js';

/** `quality` is from 0 to 100, as in the phone's resizer. */
export const encodeJpeg = async (canvas, quality) => {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return new Uint8Array(await blob.arrayBuffer());
};

/** Applies the EXIF orientation. Chromium cannot decode HEIC, unlike a phone. */
const decodeImage = bytes =>
  createImageBitmap(new Blob([bytes])).catch(() => {
    throw new DomainError('unreadable_image');
  });

export const browserImageResizer = {
  resizeImage: async (bytes, { maxDimension, quality, rotationDegrees = 0 }) => {
    const bitmap = await decodeImage(bytes);
    const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const isSideways = rotationDegrees % 180 !== 0;
    const canvas = new OffscreenCanvas(isSideways ? height : width, isSideways ? width : height);

    const context = canvas.getContext('2d');
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.translate(canvas.width / 2, canvas.height / 2);
    context.rotate((rotationDegrees * Math.PI) / 180);
    context.drawImage(bitmap, -width / 2, -height / 2, width, height);
    return encodeJpeg(canvas, quality);
  },
};
