import { buildIdentityKey } from '@kushal/domain/catalogue/nameKeys.js';
import { formatPackLabel } from '@kushal/domain/catalogue/packs.js';

import { PRICE_LIST_HEADER_NAMES } from './headerNames.js';
import { parsePriceListRow } from './parsePriceListRow.js';
import { readTable } from '../../common/tables/readTable.js';
import { buildProductId } from '../documentIds.js';

/** Returns the identity key of a row's `fields`, or null when the row has no name. */
export const getIdentityKey = ({ name, manufacturer = '', packLabel = '' }) =>
  name ? buildIdentityKey({ name, manufacturer, packLabel: formatPackLabel(packLabel) }) : null;

/**
 * Excel stores a cell shown as 20% as 0.2. A discount is a whole percentage, so a worksheet
 * column with no number from 1 upwards holds such fractions.
 */
const scaleFractionalDiscounts = rows => {
  if (rows.some(({ values }) => Number(values.discountPct) >= 1)) return rows;
  return rows.map(row => {
    const fraction = Number(row.values.discountPct);
    if (!(fraction > 0)) return row;
    const discountPct = `${Number((fraction * 100).toPrecision(12))}%`;
    return { ...row, values: { ...row.values, discountPct } };
  });
};

/**
 * Reads a CSV or XLSX price list. Every data row appears once: in `entries` as `{ rowNumber, id,
 * fields }`, or in `errors` as `{ rowNumber, reason, ... }`. `id` is that of a new product.
 */
export const readPriceList = async (
  bytes,
  { confirmCompositions = false, maxRowCount = Infinity, maxExpandedBytes } = {}
) => {
  const { columns, rows, sheetName } = await readTable(bytes, {
    headerNames: PRICE_LIST_HEADER_NAMES,
    requiredFields: [['name', 'itemCode']],
    maxRowCount,
    maxExpandedBytes,
  });

  const entries = [];
  const errors = [];
  const rowNumberById = new Map();
  for (const row of sheetName === null ? rows : scaleFractionalDiscounts(rows)) {
    const { rowNumber } = row;
    const { fields, error } = parsePriceListRow(row, { confirmCompositions });
    const id =
      fields && buildProductId(fields.itemCode ? fields : { identityKey: getIdentityKey(fields) });
    if (error) {
      errors.push({ rowNumber, ...error });
    } else if (rowNumberById.has(id)) {
      errors.push({ rowNumber, reason: 'duplicate_row', firstRowNumber: rowNumberById.get(id) });
    } else {
      rowNumberById.set(id, rowNumber);
      entries.push({ rowNumber, id, fields });
    }
  }
  return { columns, sheetName, entries, errors };
};
