import { MAX_STOCK } from '@kushal/domain/catalogue/limits.js';
import { adjustStockSchema } from '@kushal/domain/catalogue/schemas.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { DAY_MS } from '@kushal/domain/common/time.js';

import { addAuditEvent } from '../common/addAuditEvent.js';
import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';

/** Adds `difference` to the current stock, once for each `idempotencyKey`. */
export const adjustStock = {
  access: 'operator',
  schema: adjustStockSchema,
  handle: ({ caller, data: { productId, difference, reason, idempotencyKey } }, services) => {
    const { firestore, clock } = services;
    const targetPath = `products/${productId}`;

    return commitWithRetry(firestore, async batch => {
      const [product, receipt] = await firestore.getAll(
        firestore.doc(targetPath),
        firestore.doc(`stockAdjustments/${productId}_${idempotencyKey}`)
      );
      if (!product.exists) throw new DomainError('not_found');
      const storedStock = product.get('stock');
      if (receipt.exists) return { stock: storedStock };

      const stock = storedStock + difference;
      if (stock < 0 || stock > MAX_STOCK) {
        throw new DomainError('stock_out_of_range', { stock: storedStock });
      }
      updateIfUnchanged(batch, product, { stock });
      batch.create(receipt.ref, { expireAt: new Date(clock.now() + DAY_MS) });
      const change = { before: { stock: storedStock }, after: { stock, reason } };
      addAuditEvent(batch, { caller, action: 'adjust_stock', targetPath, ...change }, services);
      return { stock };
    });
  },
};
