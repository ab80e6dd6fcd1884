import { buildShards, countTerms } from '@kushal/domain/search/buildShards.js';

const compareText = (left, right) => Number(left > right) - Number(left < right);

const compareProducts = (left, right) =>
  compareText(left.searchOrder, right.searchOrder) || compareText(left.id, right.id);

const indexByKey = products => {
  const productsByKey = new Map();
  products.forEach(product => {
    product.searchKeys.forEach(key => {
      if (productsByKey.has(key)) productsByKey.get(key).push(product);
      else productsByKey.set(key, [product]);
    });
  });
  return productsByKey;
};

/** Serves product documents, each with its `id`, to the search engine as Firestore would. */
export const createMemoryDataSource = products => {
  const activeProducts = products.filter(product => product.active).sort(compareProducts);
  const productsByKey = indexByKey(activeProducts);
  const termsByShardId = buildShards(countTerms(activeProducts));

  return {
    getShard: async id => (termsByShardId.has(id) ? { terms: termsByShardId.get(id) } : null),

    listProducts: async ({ key, conditions, cursor, limit }) => {
      const matches = [];
      for (const product of key === null ? activeProducts : (productsByKey.get(key) ?? [])) {
        if (matches.length === limit) break;
        const isMatch =
          (!cursor || compareProducts(product, cursor) > 0) &&
          conditions.every(({ field, values }) => values.includes(product[field]));
        if (isMatch) matches.push(product);
      }
      return matches;
    },
  };
};
