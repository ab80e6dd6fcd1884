import { documentId, limit, orderBy, query, startAfter } from 'firebase/firestore';

import { createReadFn } from './createQueryFn.js';
import { fetchDocuments } from './documents.js';

export const PAGE_SIZE = 20;

/**
 * Defines an infinite query, for `usePagedQuery`, over `buildQuery(argument, context)`. It is sorted
 * by `orderField`, or by the `{ orderField, direction }` of `getOrder(argument)`. Each page is an
 * array of documents.
 */
export const definePagedQuery = (
  builder,
  {
    buildQuery,
    orderField,
    direction = 'asc',
    getOrder = () => ({ orderField, direction }),
    pageSize = PAGE_SIZE,
    ...options
  }
) =>
  builder.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (page, pages, cursor, cursors, argument) =>
        page.length === pageSize
          ? [page.at(-1)[getOrder(argument).orderField], page.at(-1).id]
          : undefined,
    },
    queryFn: createReadFn(({ queryArg, pageParam: cursor }, context) => {
      const order = getOrder(queryArg);
      return fetchDocuments(
        query(
          buildQuery(queryArg, context),
          orderBy(order.orderField, order.direction),
          orderBy(documentId(), order.direction),
          ...(cursor ? [startAfter(...cursor)] : []),
          limit(pageSize)
        )
      );
    }),
    ...options,
  });
