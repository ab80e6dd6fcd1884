import { buildProduct } from '@kushal/domain/catalogue/buildProduct.js';
import { confirmCompositionsSchema } from '@kushal/domain/catalogue/schemas.js';

import { addAuditEvent } from '../common/addAuditEvent.js';
import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';

/** Marks compositions as complete, which lets the products appear under "Similar composition". */
export const confirmCompositions = {
  access: 'operator',
  schema: confirmCompositionsSchema,
  handle: ({ caller, data: { productIds } }, services) => {
    const { firestore } = services;

    return commitWithRetry(firestore, async batch => {
      const references = productIds.map(id => firestore.doc(`products/${id}`));
      const snapshots = (await firestore.getAll(...references)).filter(
        snapshot => snapshot.get('isCompositionComplete') === false
      );
      snapshots.forEach(snapshot => {
        const after = { isCompositionComplete: true };
        updateIfUnchanged(batch, snapshot, buildProduct({ ...snapshot.data(), ...after }));
        const event = { caller, action: 'confirm_composition', targetPath: snapshot.ref.path };
        addAuditEvent(
          batch,
          { ...event, before: { isCompositionComplete: false }, after },
          services
        );
      });
      return { confirmedCount: snapshots.length };
    });
  },
};
