import { buildProduct } from '@kushal/domain/catalogue/buildProduct.js';
import { productFormSchema } from '@kushal/domain/catalogue/schemas.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';

import { diffProducts } from './diffProducts.js';
import { buildProductId } from './documentIds.js';
import { findStoredProducts } from './priceList/findStoredProducts.js';
import { addAuditEvent } from '../common/addAuditEvent.js';
import { commitWithRetry } from '../common/commitWithRetry.js';
import { requireDocument } from '../common/documents.js';
import { addRecentTerms } from '../search/addRecentTerms.js';

/** Creates a product, unless a price-list row with the same fields would match a stored one. */
export const createProduct = {
  access: 'operator',
  schema: productFormSchema,
  handle: async ({ caller, data }, services) => {
    const { firestore } = services;
    const product = buildProduct({ ...data, itemCode: data.itemCode?.trim().toUpperCase() });
    const id = buildProductId(product);
    if (product.supplierId) await requireDocument(firestore.doc(`suppliers/${product.supplierId}`));

    const productId = await commitWithRetry(firestore, async batch => {
      const [storedProduct] = await findStoredProducts([{ id, fields: product }], firestore);
      if (storedProduct) {
        const isReplay = diffProducts(storedProduct, product) === null;
        if (!isReplay) throw new DomainError('product_exists', { name: storedProduct.name });
        return storedProduct.id;
      }
      const targetPath = `products/${id}`;
      batch.create(firestore.doc(targetPath), product);
      const event = { caller, action: 'create_product', targetPath };
      addAuditEvent(batch, { ...event, ...diffProducts(null, product) }, services);
      return id;
    });
    await addRecentTerms([product], services);
    return { productId };
  },
};
