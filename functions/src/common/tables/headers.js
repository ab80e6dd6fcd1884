import { DomainError } from '@kushal/domain/common/DomainError.js';

/** The header is searched among this many leading rows, which may hold titles or be empty. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** "M.R.P. (Rs)" and "mrp" have the same key. */
const buildHeaderKey = header =>
  header
    .toLowerCase()
    .replace(/\b(?:in )?(?:rs|inr)\b/g, '')
    .replace(/[^a-z\d]/g, '');

/** Returns each cell's field, or null. Of a field's names, the earliest that is present wins. */
const mapFields = (cells, headerNames) => {
  const headerKeys = cells.map(buildHeaderKey);
  const fields = cells.map(() => null);
  Object.entries(headerNames).forEach(([field, names]) => {
    const key = names.map(buildHeaderKey).find(nameKey => headerKeys.includes(nameKey));
    headerKeys.forEach((headerKey, index) => {
      if (headerKey === key) fields[index] = field;
    });
  });
  return fields;
};

/**
 * Returns the row of `rows` that names the most fields, as `{ rowNumber, cells, fields,
 * fieldCount }`. `fieldCount` is 0 when no row names any.
 */
const findHeader = (rows, headerNames) =>
  rows.slice(0, HEADER_SEARCH_ROW_COUNT).reduce(
    (bestHeader, row) => {
      const fields = mapFields(row.cells, headerNames);
      const fieldCount = new Set(fields.filter(Boolean)).size;
      return fieldCount > bestHeader.fieldCount ? { ...row, fields, fieldCount } : bestHeader;
    },
    { rowNumber: 0, cells: [], fields: [], fieldCount: 0 }
  );

/** Returns the first of `candidates` whose `rows` have the best header, with that `header`. */
export const selectByHeader = (candidates, headerNames) =>
  candidates
    .map(candidate => ({ ...candidate, header: findHeader(candidate.rows, headerNames) }))
    .reduce((best, candidate) =>
      candidate.header.fieldCount > best.header.fieldCount ? candidate : best
    );

/** Throws when `header` lacks one of `requiredFields`, or has two columns for one field. */
export const assertValidHeader = ({ cells, fields }, requiredFields) => {
  const missingFields = requiredFields
    .map(requirement => [requirement].flat())
    .filter(alternatives => !alternatives.some(field => fields.includes(field)))
    .map(([field]) => field);
  if (missingFields.length > 0) throw new DomainError('missing_columns', { fields: missingFields });

  const repeatedIndex = fields.findIndex((field, index) => field && fields.indexOf(field) < index);
  if (repeatedIndex !== -1) {
    throw new DomainError('duplicate_column', { header: cells[repeatedIndex] });
  }
};
