import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { api, defineCallable } from '../api.js';
import { defineLiveQuery } from '../defineLiveQuery.js';

export const abuseReportsApi = api.injectEndpoints({
  endpoints: builder => ({
    watchOpenAbuseReports: defineLiveQuery(builder, ({ itemLimit }, { firestore }) =>
      query(
        collection(firestore, 'abuseReports'),
        where('status', '==', 'open'),
        orderBy('createdAt'),
        limit(itemLimit)
      )
    ),
    resolveAbuseReport: defineCallable(builder, 'resolveAbuseReport'),
    removeReportedReview: defineCallable(builder, 'removeReview'),
  }),
});

export const { useRemoveReportedReviewMutation, useResolveAbuseReportMutation } = abuseReportsApi;
