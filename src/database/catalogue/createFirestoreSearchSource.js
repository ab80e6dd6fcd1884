import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit as limitTo,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

/** Returns a product without its keys, which only queries use. */
export const readProduct = snapshot => {
  const { searchKeys, ...fields } = snapshot.data();
  return { ...fields, id: snapshot.id };
};

const buildCondition = ({ field, values }) =>
  values.length === 1 ? where(field, '==', values[0]) : where(field, 'in', values);

/** The data source of `createSearchEngine` on the device. */
export const createFirestoreSearchSource = firestore => ({
  getShard: async id => (await getDocFromServer(doc(firestore, 'searchShards', id))).data() ?? null,

  listProducts: async ({ key, conditions, cursor, limit }) => {
    const { docs } = await getDocsFromServer(
      query(
        collection(firestore, 'products'),
        where('active', '==', true),
        ...(key === null ? [] : [where('searchKeys', 'array-contains', key)]),
        ...conditions.map(buildCondition),
        orderBy('searchOrder'),
        orderBy(documentId()),
        ...(cursor ? [startAfter(cursor.searchOrder, cursor.id)] : []),
        limitTo(limit)
      )
    );
    return docs.map(readProduct);
  },
});
