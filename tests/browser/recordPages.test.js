import { readFileSync } from 'node:fs';

import { chooseFile } from '../../dev/preview/chooseFile.js';
import { openRoute } from '../../dev/preview/openPreview.js';
import { LOCKED_PDF, SAMPLE_PAGE_PATHS } from '../../dev/seed/records/samplePages.js';
import { readFileBytes } from '../../functions/src/records/readFile.js';
import { setUpPreview } from '../support/setUpPreview.js';

const { server, openApp } = setUpPreview();

/** An APP1 segment whose only tag is orientation 6: rotate by 90 degrees clockwise to display. */
const EXIF_ORIENTATION_6 = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex'
);

/** Returns the portrait sample page, tagged as sideways and padded to 12 MB after its end marker. */
const buildCameraJpeg = () => {
  const jpeg = readFileSync(SAMPLE_PAGE_PATHS.prescription);
  return Buffer.concat(
    [jpeg.subarray(0, 2), EXIF_ORIENTATION_6, jpeg.subarray(2)],
    12 * 1024 * 1024
  );
};

/** Reads the pixel dimensions from the baseline frame header, which ignores EXIF. */
const readJpegSize = jpeg => {
  let offset = 2;
  while (jpeg.readUInt16BE(offset) !== 0xffc0) offset += 2 + jpeg.readUInt16BE(offset + 2);
  return { height: jpeg.readUInt16BE(offset + 5), width: jpeg.readUInt16BE(offset + 7) };
};

let user;
let page;

const clickButton = name => page.getByRole('button', { name, exact: true }).click();

beforeEach(async () => {
  user = await server.createUser();
  page = await openApp(user);
  await openRoute(page, { name: 'RecordForm' });
});

test('stores a 12 MB JPEG with EXIF orientation 6 upright and under the limit', async () => {
  await chooseFile(page, {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: buildCameraJpeg(),
  });
  await page.getByRole('button', { name: 'Page 1', exact: true }).waitFor();
  await page.getByLabel('Title').fill('Prescription');
  await clickButton('Save record');
  await page.getByText('Tap to enlarge').waitFor();

  const [file] = await server.listOwnDocuments('files', user.id);
  const jpeg = Buffer.from(await readFileBytes(file, server.services));
  expect(file.byteCount).toBeLessThan(1024 * 1024);
  expect(readJpegSize(jpeg)).toEqual({ width: 1100, height: 794 });
  expect(jpeg.includes('Exif')).toBe(false);
});

test('opens an encrypted PDF with the right password after a wrong one', async () => {
  await chooseFile(page, LOCKED_PDF.path);
  await clickButton('Page 1');

  await page.getByLabel('Password').fill('wrong');
  await clickButton('Open');
  await page.getByText('That password is not right.').waitFor();
  await page.getByLabel('Password').fill(LOCKED_PDF.password);
  await clickButton('Open');

  expect((await page.locator('canvas').boundingBox()).height).toBeGreaterThan(0);
});
