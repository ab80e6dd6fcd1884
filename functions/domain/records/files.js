import { DomainError } from '../common/DomainError.js';

export const JPEG_MIME = 'image/jpeg';
export const PNG_MIME = 'image/png';
export const PDF_MIME = 'application/pdf';
const HEIC_MIME = 'image/heic';

/** The limit of one file, and of all the files of one record. */
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const CHUNK_BYTES = 512 * 1024;
export const MAX_CHUNK_COUNT = MAX_UPLOAD_BYTES / CHUNK_BYTES;

/** The rules look up each page, the user and the profile, and allow 10 lookups. */
export const MAX_PAGE_COUNT = 8;

const STORABLE_MIMES = [JPEG_MIME, PNG_MIME, PDF_MIME];

const SIGNATURES = [
  { mime: JPEG_MIME, offset: 0, text: '\xff\xd8\xff' },
  { mime: PNG_MIME, offset: 0, text: '\x89PNG\r\n\x1a\n' },
  { mime: PDF_MIME, offset: 0, text: '%PDF-' },
  ...['heic', 'heix', 'hevc', 'heim', 'heis', 'mif1', 'msf1'].map(brand => ({
    mime: HEIC_MIME,
    offset: 4,
    text: `ftyp${brand}`,
  })),
];

/** Returns the MIME type that the leading `bytes` identify, or null. */
export const detectMime = bytes => {
  const header = String.fromCharCode(...bytes.subarray(0, 12));
  return SIGNATURES.find(({ offset, text }) => header.startsWith(text, offset))?.mime ?? null;
};

/** Throws unless `bytes` are a JPEG, PNG or PDF of type `mime` within the size limit. */
export const assertStorable = (bytes, mime) => {
  if (!STORABLE_MIMES.includes(mime) || detectMime(bytes) !== mime) {
    throw new DomainError('unsupported_file');
  }
  if (bytes.length > MAX_UPLOAD_BYTES) throw new DomainError('file_too_large');
};

const countChunks = byteCount => Math.ceil(byteCount / CHUNK_BYTES);

export const splitFileIntoChunks = bytes =>
  Array.from({ length: countChunks(bytes.length) }, (_, index) =>
    bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)
  );

/**
 * Returns the `byteCount` bytes that `chunks` (`{ index, bytes }`, in any order) hold. Throws
 * `file_missing` when the upload is incomplete.
 */
export const joinChunks = (chunks, byteCount) => {
  if (chunks.length !== countChunks(byteCount)) throw new DomainError('file_missing');
  const joinedBytes = new Uint8Array(byteCount);
  chunks.forEach(({ index, bytes }) => joinedBytes.set(bytes, index * CHUNK_BYTES));
  return joinedBytes;
};

/** A file's id names its record, so that the `MediaStore` needs only a key. */
export const buildFileId = (recordId, pageId) => `${recordId}_${pageId}`;

export const getFileRecordId = fileId => fileId.replace(/_[^_]*$/, '');
