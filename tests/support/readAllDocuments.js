/** Resolves to the fields of every document by its path, with the chunks of files. */
export const readAllDocuments = async firestore => {
  const queries = [...(await firestore.listCollections()), firestore.collectionGroup('chunks')];
  const results = await Promise.all(queries.map(query => query.get()));
  return Object.fromEntries(
    results.flatMap(({ docs }) => docs.map(snapshot => [snapshot.ref.path, snapshot.data()]))
  );
};
