import { buildSupplier } from '@kushal/domain/catalogue/buildSupplier.js';
import { saveSupplierSchema } from '@kushal/domain/catalogue/schemas.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';

import { buildSupplierId } from './documentIds.js';
import { addAuditEvent } from '../common/addAuditEvent.js';
import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';

/** Creates a supplier when `supplierId` is null, and otherwise replaces its fields. */
export const saveSupplier = {
  access: 'operator',
  schema: saveSupplierSchema,
  handle: ({ caller, data }, services) => {
    const suppliers = services.firestore.collection('suppliers');
    const supplier = buildSupplier(data);
    const isNew = data.supplierId === null;
    const reference = suppliers.doc(data.supplierId ?? buildSupplierId(supplier.name));

    return commitWithRetry(services.firestore, async batch => {
      const [snapshot, sameNameMatches] = await Promise.all([
        reference.get(),
        suppliers.where('nameKey', '==', supplier.nameKey).limit(2).get(),
      ]);
      if (!isNew && !snapshot.exists) throw new DomainError('not_found');
      const isNameTaken = sameNameMatches.docs.some(({ id }) => id !== reference.id);
      if (isNameTaken || (isNew && snapshot.exists)) throw new DomainError('supplier_exists');

      if (isNew) batch.create(reference, supplier);
      else updateIfUnchanged(batch, snapshot, supplier);
      const event = { caller, action: 'save_supplier', targetPath: reference.path };
      addAuditEvent(batch, { ...event, before: snapshot.data(), after: supplier }, services);
      return { supplierId: reference.id };
    });
  },
};
