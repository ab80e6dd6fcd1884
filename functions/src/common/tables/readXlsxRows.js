import { DomainError } from '@kushal/domain/common/DomainError.js';
import readXlsxFile from 'read-excel-file/node';

import { cleanCell } from './cleanCell.js';
import { selectByHeader } from './headers.js';
import { repackWorkbook } from './repackWorkbook.js';

/** Excel keeps 15 significant digits; further ones are floating-point error. */
const formatCell = value => {
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  if (value instanceof Date) return value.toJSON() ?? '';
  return cleanCell(String(value ?? ''));
};

const listRows = sheetData =>
  sheetData.flatMap((values, index) =>
    values.some(value => value !== null)
      ? [{ rowNumber: index + 1, cells: values.map(formatCell) }]
      : []
  );

/** Returns `{ rows, header, sheetName }` for the first worksheet that has the best header. */
export const readXlsxRows = async (bytes, { headerNames, maxExpandedBytes }) => {
  try {
    const sheets = await readXlsxFile(repackWorkbook(bytes, maxExpandedBytes));
    return selectByHeader(
      sheets.map(({ sheet, data }) => ({ sheetName: sheet, rows: listRows(data) })),
      headerNames
    );
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError('unreadable_table');
  }
};
