import { createVocabulary } from './createVocabulary.js';
import { fetchTiers } from './fetchTiers.js';
import { listFilterConditions } from './filters.js';
import { parseQuery } from './parseQuery.js';
import { listQueryShardIds, planSearch } from './planSearch.js';

const BROWSE_TIERS = [[{ key: null, cursor: null, correctedTerm: null }]];

/** Keeps the first of the products that share an id. One product can match several keys. */
export const removeDuplicateProducts = products => [
  ...new Map(products.map(product => [product.id, product])).values(),
];

/**
 * Creates the product search over a `dataSource` with two methods:
 * - `getShard(id)` resolves to the shard's document, or null.
 * - `listProducts({ key, conditions, cursor, limit })` resolves to the active products that hold
 *   `key` (any, when it is null) and meet `conditions`, ordered by `searchOrder` and id, after the
 *   `{ searchOrder, id }` of `cursor`.
 */
export const createSearchEngine = ({ dataSource, clock = Date }) => {
  const vocabulary = createVocabulary({ dataSource, clock });

  const planTiers = async query =>
    query ? planSearch(query, await vocabulary.loadShards(listQueryShardIds(query))) : BROWSE_TIERS;

  /**
   * Resolves to `{ products, correctedTerm, nextCursor }`. A `text` too short to search lists
   * every product that passes `filters`. `cursor` is the previous page's `nextCursor`. Only the
   * last page can be empty.
   */
  const fetchPage = async ({ text = '', filters, cursor = null }) => {
    const query = parseQuery(text);
    const tiers = cursor ?? (await planTiers(query));
    if (tiers.length === 0) return { products: [], correctedTerm: null, nextCursor: null };

    const { matches, remainingTiers } = await fetchTiers(tiers, {
      dataSource,
      conditions: listFilterConditions(filters),
      otherTokens: query?.otherTokens ?? [],
    });
    if (matches.length === 0) return fetchPage({ text, filters, cursor: remainingTiers });
    return {
      products: removeDuplicateProducts(matches.map(({ product }) => product)),
      correctedTerm: matches[0].correctedTerm,
      nextCursor: remainingTiers.length > 0 ? remainingTiers : null,
    };
  };

  return { fetchPage };
};
