import { documentId, limit, orderBy, query, startAfter } from 'firebase/firestore';

import { createReadFn } from './createQueryFn.js';
import { fetchDocuments } from './documents.js';

export const PAGE_SIZE = 20;

/**
 * Defines an infinite query, for `usePagedQuery`, over `buildQuery(argument, context)` sorted by
 * `orderField`. Each page is an array of documents.
 */
export const definePagedQuery = (
  builder,
  { buildQuery, orderField, direction = 'asc', pageSize = PAGE_SIZE, ...options }
) =>
  builder.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: page =>
        page.length === pageSize ? [page.at(-1)[orderField], page.at(-1).id] : undefined,
    },
    queryFn: createReadFn(({ queryArg, pageParam: cursor }, context) =>
      fetchDocuments(
        query(
          buildQuery(queryArg, context),
          orderBy(orderField, direction),
          orderBy(documentId(), direction),
          ...(cursor ? [startAfter(...cursor)] : []),
          limit(pageSize)
        )
      )
    ),
    ...options,
  });
