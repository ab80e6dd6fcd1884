import { getIdentityKey } from './readPriceList.js';
import { listDocuments, readSnapshot } from '../../common/documents.js';
import { splitIntoChunks } from '../../common/splitIntoChunks.js';

const MAX_IN_FILTER_SIZE = 30;

const listByField = async (collection, field, values) => {
  const chunks = splitIntoChunks([...new Set(values.filter(Boolean))], MAX_IN_FILTER_SIZE);
  const pages = await Promise.all(
    chunks.map(chunk => listDocuments(collection.where(field, 'in', chunk)))
  );
  return pages.flat();
};

/**
 * Returns the stored product of each of `entries`, or null. A row matches by item code, and
 * otherwise by name, manufacturer and pack unless both sides have different codes. Most products
 * are found by id; the queries find those that gained their code or name after creation.
 */
export const findStoredProducts = async (entries, firestore) => {
  const collection = firestore.collection('products');
  const snapshots = await firestore.getAll(...entries.map(({ id }) => collection.doc(id)));
  const unmatchedFields = entries
    .filter((entry, index) => !snapshots[index].exists)
    .map(({ fields }) => fields);
  const itemCodes = unmatchedFields.map(({ itemCode }) => itemCode);
  const [codeMatches, identityMatches] = await Promise.all([
    listByField(collection, 'itemCode', itemCodes),
    listByField(collection, 'identityKey', unmatchedFields.map(getIdentityKey)),
  ]);

  const findMatch = fields => {
    const identityKey = getIdentityKey(fields);
    return (
      codeMatches.find(({ itemCode }) => itemCode === fields.itemCode) ??
      identityMatches.find(
        product => product.identityKey === identityKey && !(product.itemCode && fields.itemCode)
      ) ??
      null
    );
  };
  return entries.map(({ fields }, index) => readSnapshot(snapshots[index]) ?? findMatch(fields));
};
