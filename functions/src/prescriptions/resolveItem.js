import { buildNameKey } from '@kushal/domain/catalogue/nameKeys.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { isRestrictedMedicine } from '@kushal/domain/prescriptions/prescribing.js';

import { listDocuments, requireDocument } from '../common/documents.js';

const MAX_SAME_NAME_COUNT = 10;

const assertUnrestricted = medicine => {
  if (isRestrictedMedicine(medicine)) {
    throw new DomainError('restricted_medicine', { name: medicine.name });
  }
};

/**
 * Returns a prescription item as it is stored. A catalogue item takes its name and composition
 * from the product. A typed name is checked for controlled salts and against products of that name.
 */
export const resolveItem = async (item, { firestore }) => {
  const products = firestore.collection('products');
  const times = item.times.toSorted();

  if (item.productId) {
    const product = await requireDocument(products.doc(item.productId));
    assertUnrestricted(product);
    return { ...item, times, name: product.name, composition: product.composition || null };
  }

  const sameNameProducts = await listDocuments(
    products.where('nameKey', '==', buildNameKey(item.name)).limit(MAX_SAME_NAME_COUNT)
  );
  [item, ...sameNameProducts].forEach(assertUnrestricted);
  return { ...item, times, composition: null };
};
