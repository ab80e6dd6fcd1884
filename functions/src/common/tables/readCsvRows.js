import { isUtf8 } from 'node:buffer';

import { DomainError } from '@kushal/domain/common/DomainError.js';
import Papa from 'papaparse';

import { cleanCell } from './cleanCell.js';
import { HEADER_SEARCH_ROW_COUNT, selectByHeader } from './headers.js';

const DELIMITERS = [',', ';', '\t', '|'];

/** Returns the non-empty rows of `text`, and stops after `rowLimit` of them. */
const parseRows = (text, delimiter, rowLimit) => {
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      const cells = data.map(cleanCell);
      if (cells.some(Boolean)) rows.push({ rowNumber, cells, hasQuoteError: errors.length > 0 });
      if (rows.length >= rowLimit) parser.abort();
    },
  });
  return rows;
};

/**
 * Returns `{ rows, header }` for UTF-8 CSV `bytes`, with at most `rowLimit` rows. The delimiter
 * is the one that gives the best header, because title rows mislead a guess from column counts.
 */
export const readCsvRows = (bytes, { headerNames, rowLimit }) => {
  if (!isUtf8(bytes)) throw new DomainError('not_utf8');
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');

  const { delimiter, header } = selectByHeader(
    DELIMITERS.map(candidate => ({
      delimiter: candidate,
      rows: parseRows(text, candidate, HEADER_SEARCH_ROW_COUNT),
    })),
    headerNames
  );
  const rows = header.fieldCount > 0 ? parseRows(text, delimiter, rowLimit) : [];

  // After a stray quote the row boundaries are unknown, so no later row can be trusted.
  const malformedRow = rows.find(row => row.hasQuoteError);
  if (malformedRow) throw new DomainError('unclosed_quote', { rowNumber: malformedRow.rowNumber });
  return { rows, header };
};
