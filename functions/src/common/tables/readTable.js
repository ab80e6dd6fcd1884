import { DomainError } from '@kushal/domain/common/DomainError.js';

import { assertValidHeader, HEADER_SEARCH_ROW_COUNT } from './headers.js';
import { readCsvRows } from './readCsvRows.js';
import { readXlsxRows } from './readXlsxRows.js';

const ZIP_SIGNATURE = '504b0304';

/** The container of legacy .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

const DEFAULT_MAX_EXPANDED_BYTES = 24 * 1024 * 1024;

const readRows = (bytes, options) => {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE_SIGNATURE) throw new DomainError('unreadable_table');
  return signature === ZIP_SIGNATURE ? readXlsxRows(bytes, options) : readCsvRows(bytes, options);
};

/** A printed report repeats its header on each page. */
const isRepeatedHeader = (cells, header) =>
  header.cells.every((cell, index) => cell === cells[index]);

const mapRow = ({ rowNumber, cells }, { fields }) => {
  const values = {};
  fields.forEach((field, index) => {
    if (field) values[field] = cells[index] ?? '';
  });
  return { rowNumber, values, hasExtraCells: cells.findLastIndex(Boolean) >= fields.length };
};

/**
 * Reads CSV or XLSX `bytes`. `headerNames` maps each field to its header names, preferred first.
 * An element of `requiredFields` is a field, or an array of which one is required.
 *
 * Returns `{ columns: [{ header, field }], rows: [{ rowNumber, values, hasExtraCells }],
 * sheetName }`. `rowNumber` is the row as a spreadsheet shows it, `values` holds trimmed text by
 * field, `hasExtraCells` marks a row that is longer than the header, and `sheetName` is null for CSV.
 */
export const readTable = async (
  bytes,
  { headerNames, requiredFields, maxRowCount, maxExpandedBytes = DEFAULT_MAX_EXPANDED_BYTES }
) => {
  const rowLimit = HEADER_SEARCH_ROW_COUNT + maxRowCount + 1;
  const table = await readRows(bytes, { headerNames, rowLimit, maxExpandedBytes });
  const { header, sheetName = null } = table;
  assertValidHeader(header, requiredFields);

  const dataRows = table.rows.filter(({ rowNumber }) => rowNumber > header.rowNumber);
  if (dataRows.length > maxRowCount) throw new DomainError('too_many_rows', { maxRowCount });

  return {
    columns: header.cells
      .map((cell, index) => ({ header: cell, field: header.fields[index] }))
      .filter(column => column.header),
    rows: dataRows
      .filter(({ cells }) => !isRepeatedHeader(cells, header))
      .map(row => mapRow(row, header)),
    sheetName,
  };
};
