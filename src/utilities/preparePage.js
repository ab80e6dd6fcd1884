import { DomainError } from '@kushal/domain/common/DomainError.js';
import { assertStorable, detectMime, JPEG_MIME, PDF_MIME } from '@kushal/domain/records/files.js';

import { createId } from './createId.js';
import { encodeDataUri } from './dataUri.js';

/** An A4 page at about 170 dpi, which keeps handwriting and small print legible. */
const COMPRESSION = { maxDimension: 2000, quality: 70 };

/**
 * Returns `{ id, bytes, mime, previewUri }` for a photographed or picked file, whose type comes
 * from `sourceBytes`. An image becomes an upright, compressed JPEG. A PDF has no preview.
 */
export const preparePage = async (sourceBytes, imageResizer, rotationDegrees = 0) => {
  const sourceMime = detectMime(sourceBytes);
  if (!sourceMime) throw new DomainError('unsupported_file');

  const isPdf = sourceMime === PDF_MIME;
  const mime = isPdf ? PDF_MIME : JPEG_MIME;
  const bytes = isPdf
    ? sourceBytes
    : await imageResizer.resizeImage(sourceBytes, { ...COMPRESSION, rotationDegrees });
  assertStorable(bytes, mime);
  return { id: createId(), bytes, mime, previewUri: isPdf ? null : encodeDataUri(bytes, mime) };
};
