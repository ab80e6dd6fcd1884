import { tokenize } from './tokenize.js';

const PAGE_SIZE = 12;

/** With the 5 shards of a two-word query, a page costs at most 30 reads. */
const MAX_PRODUCT_READ_COUNT = 25;

const interleave = lists =>
  Array.from({ length: Math.max(...lists.map(list => list.length)) }, (_, index) =>
    lists.filter(list => index < list.length).map(list => list[index])
  ).flat();

/** Counts the query's other tokens in the product, and an unfinished one as a half. */
const scoreTokens = (product, otherTokens) => {
  const productTokens = tokenize(`${product.name} ${product.composition ?? ''}`);
  return otherTokens.reduce((score, token) => {
    if (productTokens.includes(token)) return score + 1;
    return productTokens.some(productToken => productToken.startsWith(token)) ? score + 0.5 : score;
  }, 0);
};

const sortByTokens = (matches, otherTokens) =>
  matches
    .map((match, index) => ({ match, index, score: scoreTokens(match.product, otherTokens) }))
    .sort((left, right) => right.score - left.score || left.index - right.index)
    .map(({ match }) => match);

const fetchTier = async (streams, limit, { dataSource, conditions, otherTokens }) => {
  const productLists = await Promise.all(
    streams.map(({ key, cursor }) => dataSource.listProducts({ key, conditions, cursor, limit }))
  );
  const matches = interleave(
    productLists.map((products, index) =>
      products.map(product => ({ product, correctedTerm: streams[index].correctedTerm }))
    )
  );
  const openStreams = streams.flatMap((stream, index) => {
    if (productLists[index].length < limit) return [];
    const { searchOrder, id } = productLists[index][limit - 1];
    return [{ ...stream, cursor: { searchOrder, id } }];
  });
  return {
    matches: otherTokens.length > 0 ? sortByTokens(matches, otherTokens) : matches,
    openStreams,
  };
};

/**
 * Fetches one page in one round trip, and returns its `matches` with the `remainingTiers`. The
 * second tier is requested beside an unread first one, and is used only if the first one ends.
 */
export const fetchTiers = async ([firstTier, secondTier], context) => {
  const firstLimit = Math.ceil(PAGE_SIZE / firstTier.length);
  const spareReadCount = MAX_PRODUCT_READ_COUNT - firstLimit * firstTier.length;
  const includesSecondTier = secondTier && firstTier[0].cursor === null;

  const [first, second] = await Promise.all([
    fetchTier(firstTier, firstLimit, context),
    includesSecondTier &&
      fetchTier(secondTier, Math.floor(spareReadCount / secondTier.length), context),
  ]);

  const keepOpenTiers = tiers => tiers.filter(tier => tier?.length > 0);
  if (!second || first.openStreams.length > 0) {
    return {
      matches: first.matches,
      remainingTiers: keepOpenTiers([first.openStreams, secondTier]),
    };
  }
  return {
    matches: [...first.matches, ...second.matches],
    remainingTiers: keepOpenTiers([second.openStreams]),
  };
};
