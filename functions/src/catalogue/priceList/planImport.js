import { deriveProductFields } from '@kushal/domain/catalogue/buildProduct.js';

import { findStoredProducts } from './findStoredProducts.js';
import { findCreationError, mergeRowFields } from './mergeRowFields.js';
import { splitIntoChunks } from '../../common/splitIntoChunks.js';
import { changesVocabulary, diffProducts } from '../diffProducts.js';

const LOOKUP_SIZE = 300;

/**
 * Compares the `entries` of a price list with the catalogue, and writes nothing. Returns:
 * - `changes`: `[{ rowNumber, id, name, fields, before, after, baselineStock }]`, where `before`
 *   and `baselineStock` are null for a new product
 * - `errors`: the price list's own and those that the comparison finds, by row number
 * - `counts`: `{ created, changed, unchanged, refused }`
 * - `needsShardRebuild`: whether the changes affect the search vocabulary
 */
export const planImport = async ({ priceList, defaults, onProgress }, { firestore }) => {
  const changes = [];
  const errors = [...priceList.errors];
  const rowNumberById = new Map();

  const planEntry = ({ rowNumber, id: newId, fields }, storedProduct) => {
    const id = storedProduct?.id ?? newId;
    const creationError = !storedProduct && findCreationError(fields);
    if (creationError) {
      errors.push({ rowNumber, reason: creationError });
    } else if (rowNumberById.has(id)) {
      errors.push({ rowNumber, reason: 'duplicate_row', firstRowNumber: rowNumberById.get(id) });
    } else {
      rowNumberById.set(id, rowNumber);
      const product = deriveProductFields(mergeRowFields({ storedProduct, fields, defaults }));
      const difference = diffProducts(storedProduct, product);
      const baselineStock = storedProduct?.stock ?? null;
      if (difference) {
        changes.push({ rowNumber, id, name: product.name, fields, baselineStock, ...difference });
      }
    }
  };

  let comparedCount = 0;
  for (const entries of splitIntoChunks(priceList.entries, LOOKUP_SIZE)) {
    const storedProducts = await findStoredProducts(entries, firestore);
    entries.forEach((entry, index) => planEntry(entry, storedProducts[index]));
    comparedCount += entries.length;
    onProgress?.(comparedCount);
  }

  const createdCount = changes.filter(({ before }) => before === null).length;
  return {
    changes,
    errors: errors.sort((first, second) => first.rowNumber - second.rowNumber),
    counts: {
      created: createdCount,
      changed: changes.length - createdCount,
      unchanged: rowNumberById.size - changes.length,
      refused: errors.length,
    },
    needsShardRebuild: changes.some(({ after }) => changesVocabulary(after)),
  };
};
