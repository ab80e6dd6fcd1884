/**
 * Awaits `task` just before the first read of a document in `collectionName`, as a concurrent
 * request might. A document's `get` calls `getAll`.
 */
export const runBeforeRead = (firestore, collectionName, task) => {
  const getAll = firestore.getAll.bind(firestore);
  const spy = jest.spyOn(firestore, 'getAll').mockImplementation(async (...references) => {
    if (references.some(({ parent }) => parent.id === collectionName)) {
      spy.mockRestore();
      await task();
    }
    return getAll(...references);
  });
};
