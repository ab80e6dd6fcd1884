import { buildProduct } from '@kushal/domain/catalogue/buildProduct.js';
import { updateProductSchema } from '@kushal/domain/catalogue/schemas.js';

import { changesVocabulary, diffProducts } from './diffProducts.js';
import { addAuditEvent } from '../common/addAuditEvent.js';
import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';
import { requireDocument, requireSnapshot } from '../common/documents.js';
import { addRecentTerms } from '../search/addRecentTerms.js';

/** Applies only `changes`, so that a concurrent sale or an edit of another field is kept. */
export const updateProduct = {
  access: 'operator',
  schema: updateProductSchema,
  handle: async ({ caller, data: { productId, changes } }, services) => {
    const { firestore } = services;
    const targetPath = `products/${productId}`;
    if (changes.supplierId) await requireDocument(firestore.doc(`suppliers/${changes.supplierId}`));

    const updatedProduct = await commitWithRetry(firestore, async batch => {
      const snapshot = await requireSnapshot(firestore.doc(targetPath));
      const product = buildProduct({ ...snapshot.data(), ...changes });
      const difference = diffProducts(snapshot.data(), product);
      if (difference) {
        updateIfUnchanged(batch, snapshot, product);
        const event = { caller, action: 'update_product', targetPath };
        addAuditEvent(batch, { ...event, ...difference }, services);
      }
      return product;
    });
    if (changesVocabulary(changes)) {
      await addRecentTerms([updatedProduct], services);
    }
    return { productId };
  },
};
