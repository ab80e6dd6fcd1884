import { FULFILMENT_STATUSES } from '@kushal/domain/orders/orderState.js';
import { collection, getCountFromServer, limit, orderBy, query, where } from 'firebase/firestore';

import { api } from '../api.js';
import { createReadFn } from '../createQueryFn.js';
import { defineLiveQuery } from '../defineLiveQuery.js';

/** The board's queues: each status, and the orders with a payment task. */
export const QUEUE_NAMES = ['placed', 'payments', ...FULFILMENT_STATUSES.slice(1), 'cancelled'];

/** Firestore bills one read for a count of up to 1,000 documents. */
export const MAX_QUEUE_COUNT = 1000;

const queryOrders = (firestore, ...constraints) =>
  query(collection(firestore, 'orders'), ...constraints);

const buildQueueFilter = queueName =>
  queueName === 'payments' ? where('hasPaymentTask', '==', true) : where('status', '==', queueName);

const countQueue = async (firestore, queueName) => {
  const orders = queryOrders(firestore, buildQueueFilter(queueName), limit(MAX_QUEUE_COUNT));
  return [queueName, (await getCountFromServer(orders)).data().count];
};

export const dispatchApi = api.injectEndpoints({
  endpoints: builder => ({
    /** `sortOrder`, oldest or newest, applies to a queue. `search` results are newest first. */
    watchDispatchOrders: defineLiveQuery(
      builder,
      ({ queueName, sortOrder, search, itemLimit }, { firestore }) =>
        queryOrders(
          firestore,
          search ? where(search.field, '==', search.value) : buildQueueFilter(queueName),
          orderBy('placedAt', !search && sortOrder === 'oldest' ? 'asc' : 'desc'),
          limit(itemLimit)
        ),
      { keepUnusedDataFor: 60 }
    ),

    /** A count cannot be listened to, so the board counts again when this order changes. */
    watchLastChangedOrder: defineLiveQuery(
      builder,
      (_, { firestore }) => queryOrders(firestore, orderBy('updatedAt', 'desc'), limit(1)),
      { keepUnusedDataFor: 0 }
    ),

    /** The argument identifies the last change, and serves only as the cache key. */
    getQueueCounts: builder.query({
      queryFn: createReadFn(async (changeKey, { firestore }) =>
        Object.fromEntries(await Promise.all(QUEUE_NAMES.map(name => countQueue(firestore, name))))
      ),
      keepUnusedDataFor: 0,
    }),

    /** Calls the operator callable `name` on the revision of `order` that is on screen. */
    actOnOrder: builder.mutation({
      query: ({ name, order, values }) => ({
        name,
        data: { orderId: order.id, revision: order.revision, ...values },
      }),
    }),
  }),
});

export const { useActOnOrderMutation, useGetQueueCountsQuery, useWatchLastChangedOrderQuery } =
  dispatchApi;
