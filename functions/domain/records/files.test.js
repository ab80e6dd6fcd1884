import fc from 'fast-check';

import {
  buildFileId,
  CHUNK_BYTES,
  detectMime,
  getFileRecordId,
  joinChunks,
  splitFileIntoChunks,
} from './files.js';

test.each([
  ['\xff\xd8\xff\xe1', 'image/jpeg'],
  ['\x89PNG\r\n\x1a\n', 'image/png'],
  ['%PDF-1.7', 'application/pdf'],
  ['\0\0\0\x18ftypheic', 'image/heic'],
  ['\0\0\0\x18ftypmp42', null],
  ['GIF89a', null],
  ['', null],
])('detects the header %j as %s', (header, expectedMime) => {
  expect(detectMime(Buffer.from(header, 'latin1'))).toBe(expectedMime);
});

test('joins split chunks, in any order, into the original bytes', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 3 * CHUNK_BYTES }), byteCount => {
      const bytes = Buffer.alloc(byteCount, 'pattern');
      const chunks = splitFileIntoChunks(bytes).map((chunk, index) => ({ index, bytes: chunk }));
      return bytes.equals(joinChunks(chunks.reverse(), byteCount));
    })
  );
});

test('refuses to join a file with a missing chunk', () => {
  const chunks = [{ index: 0, bytes: new Uint8Array(CHUNK_BYTES) }];

  expect(() => joinChunks(chunks, CHUNK_BYTES + 1)).toThrow('file_missing');
});

test('recovers a record id that contains an underscore from a file id', () => {
  expect(getFileRecordId(buildFileId('lab_7', 'page'))).toBe('lab_7');
});
