import { MAX_UPLOAD_BYTES } from '@kushal/domain/records/files.js';

import {
  createFakeDeviceServices,
  FAKE_JPEG_BYTES,
} from '../../tests/support/createFakeDeviceServices.js';
import { buildFileBytes } from '../../tests/support/createTestRecord.js';
import { preparePage } from './preparePage.js';

const { imageResizer } = createFakeDeviceServices();

test.each([
  ['a 12 MB JPEG', '\xff\xd8\xff', 12 * 1024 * 1024],
  ['a PNG', '\x89PNG\r\n\x1a\n', 64],
  ['HEIC bytes', '\0\0\0\x18ftypheic', 64],
])("converts %s to the resizer's JPEG", async (description, signature, byteCount) => {
  const page = await preparePage(buildFileBytes(byteCount, signature), imageResizer);

  expect(page).toMatchObject({ mime: 'image/jpeg', bytes: FAKE_JPEG_BYTES });
});

test('keeps a PDF unchanged', async () => {
  const bytes = buildFileBytes(64, '%PDF-');

  expect(await preparePage(bytes, imageResizer)).toMatchObject({ mime: 'application/pdf', bytes });
});

test.each([
  ['a PDF over 10 MB', 'file_too_large', '%PDF-', MAX_UPLOAD_BYTES + 1],
  ['a ZIP archive', 'unsupported_file', 'PK\x03\x04', 64],
])('refuses %s as %s', async (description, reason, signature, byteCount) => {
  await expect(
    preparePage(buildFileBytes(byteCount, signature), imageResizer)
  ).rejects.toMatchObject({ reason });
});
