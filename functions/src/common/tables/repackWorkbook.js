import { DomainError } from '@kushal/domain/common/DomainError.js';
import { Unzip, UnzipInflate, zipSync } from 'fflate';

/** Deflate expands at most 1,032 times, so one slice overshoots the limit by at most 4 MB. */
const SLICE_BYTES = 4096;

const MAX_ENTRY_COUNT = 1000;
const MAX_SHEET_ROW_NUMBER = 1048576;
const BYTES_PER_GRID_CELL = 8;

const POSITIONED_TAG = /<(?:\w+:)?(row|c)\s(?:[^<>]*?\s)?r\s*=\s*["']([^"'<>]*)["']([^<>]*)>/g;

/** Counts the bytes that inflating yields, because a zip header's sizes can be false. */
const inflateXmlEntries = (bytes, maxExpandedBytes) => {
  const chunksByName = new Map();
  let expandedBytes = 0;
  let inflateError = null;
  const unzip = new Unzip(file => {
    if (!/\.(?:xml|rels)$/.test(file.name)) return;
    const chunks = [];
    chunksByName.set(file.name, chunks);
    Object.assign(file, {
      ondata: (error, chunk) => {
        inflateError ??= error;
        expandedBytes += chunk?.length ?? 0;
        chunks.push(chunk);
      },
    }).start();
  });
  unzip.register(UnzipInflate);

  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    unzip.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
    if (inflateError) throw inflateError;
    if (expandedBytes > maxExpandedBytes || chunksByName.size > MAX_ENTRY_COUNT) {
      throw new DomainError('file_too_large');
    }
  }
  return [...chunksByName].map(([name, chunks]) => [name, Buffer.concat(chunks)]);
};

const getColumnNumber = letters =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** Returns the size of the dense grid that the XLSX library allocates for a worksheet's `xml`. */
const countGridCells = xml => {
  let lastRowNumber = 0;
  let lastValueRowNumber = 0;
  let lastValueColumnNumber = 0;
  for (const [, tagName, address, attributes] of xml.matchAll(POSITIONED_TAG)) {
    const [, letters, digits] = address.match(/^([A-Z]{0,3})(\d+)$/) ?? [];
    if (!digits || digits > MAX_SHEET_ROW_NUMBER) throw new DomainError('unreadable_table');
    lastRowNumber = Math.max(lastRowNumber, digits);
    if (tagName === 'c' && !attributes.endsWith('/')) {
      lastValueRowNumber = lastRowNumber;
      lastValueColumnNumber = Math.max(lastValueColumnNumber, getColumnNumber(letters));
    }
  }
  return lastRowNumber + lastValueRowNumber * lastValueColumnNumber;
};

/**
 * Returns an uncompressed copy of the XLSX `bytes` that is safe to hand to the XLSX library,
 * which has no limits of its own. Throws `file_too_large` when the XML, or the grid that its cell
 * addresses span, needs more than `maxExpandedBytes`.
 */
export const repackWorkbook = (bytes, maxExpandedBytes) => {
  const entries = inflateXmlEntries(bytes, maxExpandedBytes);
  const cellCount = entries.reduce((total, [, xml]) => total + countGridCells(xml.toString()), 0);
  if (cellCount * BYTES_PER_GRID_CELL > maxExpandedBytes) throw new DomainError('file_too_large');
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 0 }));
};
