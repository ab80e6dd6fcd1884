import { buildProduct } from '@kushal/domain/catalogue/buildProduct.js';
import { buildSupplier } from '@kushal/domain/catalogue/buildSupplier.js';

import { getRowSupplier, mergeRowFields } from './mergeRowFields.js';
import { updateIfUnchanged } from '../../common/commitWithRetry.js';
import { buildSupplierId } from '../documentIds.js';

/** The number of changes that commit together. */
export const IMPORT_CHUNK_SIZE = 200;

/** Applies the row's stock as a difference from the planned baseline, which keeps later sales. */
const resolveStock = (storedStock, { fields, baselineStock }) =>
  'stock' in fields && baselineStock !== null
    ? Math.max(0, storedStock + fields.stock - baselineStock)
    : storedStock;

const addSupplierWrites = async (batch, changes, firestore) => {
  const supplierById = new Map(
    changes
      .map(({ fields, baselineStock }) => getRowSupplier(fields, baselineStock === null))
      .filter(Boolean)
      .map(supplier => [buildSupplierId(supplier.name), supplier])
  );
  if (supplierById.size === 0) return;
  const references = [...supplierById.keys()].map(id => firestore.doc(`suppliers/${id}`));
  (await firestore.getAll(...references))
    .filter(({ exists }) => !exists)
    .forEach(({ ref, id }) => batch.create(ref, buildSupplier(supplierById.get(id))));
};

/** Adds planned `changes`, and the suppliers that they need, to a batch of `commitWithRetry`. */
export const addImportWrites = async (batch, { changes, defaults }, { firestore }) => {
  const [snapshots] = await Promise.all([
    firestore.getAll(...changes.map(({ id }) => firestore.doc(`products/${id}`))),
    addSupplierWrites(batch, changes, firestore),
  ]);
  changes.forEach((change, index) => {
    const snapshot = snapshots[index];
    const storedProduct = snapshot.data();
    const fields = mergeRowFields({ storedProduct, fields: change.fields, defaults });
    if (storedProduct) {
      const stock = resolveStock(storedProduct.stock, change);
      updateIfUnchanged(batch, snapshot, buildProduct({ ...fields, stock }));
    } else {
      batch.create(snapshot.ref, buildProduct(fields));
    }
  });
};
