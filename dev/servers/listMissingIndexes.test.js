import { listMissingIndexes } from './listMissingIndexes.js';

const buildIndex = (...fieldPaths) => ({
  collectionGroup: 'products',
  queryScope: 'COLLECTION',
  fields: fieldPaths.map(fieldPath => ({ fieldPath, order: 'ASCENDING' })),
});

test('reports a used index that is not declared', () => {
  expect(
    listMissingIndexes([buildIndex('active', 'stock')], [buildIndex('active', 'name')])
  ).toEqual(['products (COLLECTION): active ASCENDING, stock ASCENDING']);
});

test('accepts a search query when each of its filters has an index to merge', () => {
  const declaredIndexes = [
    buildIndex('active', 'searchOrder'),
    buildIndex('category', 'searchOrder'),
  ];

  expect(
    listMissingIndexes([buildIndex('active', 'category', 'searchOrder')], declaredIndexes)
  ).toEqual([]);
});
