import { readFile } from 'node:fs/promises';

import { detectMime } from '@kushal/domain/records/files.js';

import { storeFile } from '../../../functions/src/records/storeFile.js';

/** The output of drawSamplePages.js, relative to the project's root. */
export const SAMPLE_PAGE_PATHS = {
  prescription: 'dev/seed/records/pages/prescription.jpg',
  report: 'dev/seed/records/pages/report.jpg',
  certificate: 'dev/seed/records/pages/certificate.jpg',
  discharge: 'dev/seed/records/pages/discharge.pdf',
};

/** discharge.pdf, encrypted with Ghostscript's `-sUserPassword`. */
export const LOCKED_PDF = { path: 'dev/seed/records/pages/locked.pdf', password: 'rina1959' };

/** Stores the sample page `pageName` as a file with the `fields` of `storeFile`. */
export const storeSamplePage = async (pageName, fields, services) => {
  const bytes = await readFile(SAMPLE_PAGE_PATHS[pageName]);
  await storeFile({ ...fields, bytes, mime: detectMime(bytes) }, services);
};
