import { deriveProductFields } from '@kushal/domain/catalogue/buildProduct.js';

import { formatImportError } from './errorMessages.js';
import {
  findCreationError,
  mergeRowFields,
} from '../../functions/src/catalogue/priceList/mergeRowFields.js';
import { splitIntoChunks } from '../../functions/src/common/splitIntoChunks.js';

const PRODUCTS_PER_CHUNK = 500;

/**
 * Yields, in pieces, the JSON `{ products, errors }` of importing `priceList` into an empty
 * catalogue. Only one piece's products are in memory at a time.
 */
export function* generateDryRunJson({ priceList, defaults }) {
  const creationErrors = priceList.entries
    .filter(({ fields }) => findCreationError(fields))
    .map(({ rowNumber, fields }) => ({ rowNumber, reason: findCreationError(fields) }));
  const entries = priceList.entries.filter(({ fields }) => !findCreationError(fields));

  const formatProduct = ({ id, fields }) =>
    JSON.stringify(
      Object.assign(deriveProductFields(mergeRowFields({ fields, defaults })), { id })
    );

  yield '{"products":[';
  for (const [index, chunk] of splitIntoChunks(entries, PRODUCTS_PER_CHUNK).entries()) {
    yield `${index > 0 ? ',' : ''}\n${chunk.map(formatProduct).join(',\n')}`;
  }
  const errors = [...priceList.errors, ...creationErrors]
    .sort((first, second) => first.rowNumber - second.rowNumber)
    .map(error => ({ rowNumber: error.rowNumber, message: formatImportError(error) }));
  yield `\n],"errors":${JSON.stringify(errors)}}\n`;
}
