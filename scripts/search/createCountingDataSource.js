/**
 * Wraps a search data source, and counts what Firestore would bill: one read a document, and one
 * for an empty result. A request that starts while none is pending begins a round trip.
 */
export const createCountingDataSource = dataSource => {
  const counts = { readCount: 0, roundTripCount: 0, shardBytes: 0 };
  let pendingCount = 0;

  const trackRequest = async request => {
    if (pendingCount === 0) counts.roundTripCount += 1;
    pendingCount += 1;
    const result = await request;
    pendingCount -= 1;
    return result;
  };

  return {
    counts,
    getShard: async id => {
      const shard = await trackRequest(dataSource.getShard(id));
      counts.readCount += 1;
      counts.shardBytes += shard?.terms?.length ?? 0;
      return shard;
    },
    listProducts: async request => {
      const products = await trackRequest(dataSource.listProducts(request));
      counts.readCount += Math.max(products.length, 1);
      return products;
    },
  };
};
