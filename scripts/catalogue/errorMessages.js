import {
  MAX_DISCOUNT_PCT,
  MAX_MRP_PAISE,
  MAX_STOCK,
  MAX_TEXT_LENGTHS,
} from '@kushal/domain/catalogue/limits.js';
import { formatPaise } from '@kushal/domain/common/money.js';

const MESSAGES = {
  duplicate_column: ({ header }) => `The header has two "${header}" columns. Remove one.`,
  file_too_large: () => 'The workbook is too large once unpacked. Split it, or save it as CSV.',
  missing_columns: () =>
    'No header row found. It needs a column such as "Product Name" or "Item Code".',
  not_utf8: () => 'The file is not UTF-8 text. Save it as "CSV UTF-8" or as XLSX.',
  unclosed_quote: ({ rowNumber }) => `Row ${rowNumber} has an unmatched quotation mark (").`,
  unreadable_table: () =>
    'The file is not a readable workbook. Save it as XLSX with no password, or as CSV.',

  duplicate_row: ({ firstRowNumber }) => `Duplicate of the product in row ${firstRowNumber}`,
  extra_cells: () => 'More cells than the header has; quote any value that contains the separator',
  invalid_category: ({ value }) =>
    `Category "${value}" is not medicine, healthcare, cosmetic or equipment`,
  invalid_discount: ({ value }) =>
    `Discount "${value}" is not a whole percentage from 0 to ${MAX_DISCOUNT_PCT}`,
  invalid_item_code: ({ value }) =>
    `Item code "${value}" is in scientific notation or over ${MAX_TEXT_LENGTHS.itemCode} characters`,
  invalid_mrp: ({ value }) =>
    `MRP "${value}" is not a price such as 1,055.50, above zero and up to ${formatPaise(MAX_MRP_PAISE)}`,
  invalid_schedule: ({ value }) => `Schedule "${value}" is not none, H, H1, X or narcotic`,
  invalid_stock: ({ value }) => `Stock "${value}" is not a whole number from 0 to ${MAX_STOCK}`,
  invalid_yes_no: ({ field, value }) => `Value "${value}" of ${field} is not yes or no`,
  missing_mrp: () => 'MRP is missing, and a new product needs one',
  missing_name: () => 'Product name is missing',
  text_too_long: ({ field }) => `Value of ${field} is over ${MAX_TEXT_LENGTHS[field]} characters`,
};

/** Returns the English message for a refused row or file. */
export const formatImportError = ({ reason, ...details }) => MESSAGES[reason]?.(details) ?? reason;
