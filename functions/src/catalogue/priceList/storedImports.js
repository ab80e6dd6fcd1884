import { HOUR_MS } from '@kushal/domain/common/time.js';

/** A preview's baseline stock is trusted for this long. */
export const IMPORT_LIFETIME_MS = 12 * HOUR_MS;

export const getImportReference = (firestore, importId) =>
  firestore.collection('priceListImports').doc(importId);

export const getChunkReference = (firestore, importId, chunkIndex) =>
  firestore.collection('priceListChunks').doc(`${importId}_${chunkIndex}`);

/**
 * Returns whether the preview of `storedImport` can no longer be applied: it has expired, or
 * another import has written since, whose stock changes would be mistaken for sales.
 */
export const isImportOutdated = async (storedImport, { firestore, clock }) => {
  if (clock.now() >= storedImport.previewedAt + IMPORT_LIFETIME_MS) return true;
  const { docs } = await firestore
    .collection('priceListImports')
    .where('lastAppliedAt', '>', storedImport.previewedAt)
    .select()
    .limit(2)
    .get();
  return docs.some(({ id }) => id !== storedImport.id);
};
