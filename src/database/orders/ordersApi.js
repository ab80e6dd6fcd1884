import { doc, limit, orderBy, where } from 'firebase/firestore';

import { api, defineCallable } from '../api.js';
import { createReadFn } from '../createQueryFn.js';
import { defineLiveQuery } from '../defineLiveQuery.js';
import { fetchDocuments, queryOwnDocuments } from '../documents.js';

export const ordersApi = api.injectEndpoints({
  endpoints: builder => ({
    watchOrder: defineLiveQuery(builder, (orderId, { firestore }) =>
      doc(firestore, 'orders', orderId)
    ),

    watchOrders: defineLiveQuery(builder, ({ itemLimit }, context) =>
      queryOwnDocuments(context, 'orders', orderBy('placedAt', 'desc'), limit(itemLimit))
    ),

    /** Finds the order of an attempt whose response was lost; null when there is none. */
    findOrderByKey: builder.query({
      queryFn: createReadFn(async (idempotencyKey, context) => {
        const hasKey = where('idempotencyKey', '==', idempotencyKey);
        return (await fetchDocuments(queryOwnDocuments(context, 'orders', hasKey, limit(1))))[0];
      }),
      keepUnusedDataFor: 0,
    }),

    placeOrder: defineCallable(builder, 'placeOrder'),
    cancelOrder: defineCallable(builder, 'cancelOrder'),
    submitOrderUtr: defineCallable(builder, 'submitOrderUtr'),
    switchOrderToCash: defineCallable(builder, 'switchOrderToCash'),
    replaceOrderPrescription: defineCallable(builder, 'replaceOrderPrescription'),
  }),
});

export const {
  useCancelOrderMutation,
  useFindOrderByKeyQuery,
  useReplaceOrderPrescriptionMutation,
  useSubmitOrderUtrMutation,
  useSwitchOrderToCashMutation,
  useWatchOrderQuery,
  useWatchOrdersQuery,
} = ordersApi;
