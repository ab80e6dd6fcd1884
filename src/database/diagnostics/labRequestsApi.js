import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { api, defineCallable } from '../api.js';
import { defineLiveQuery } from '../defineLiveQuery.js';
import { queryOwnDocuments } from '../documents.js';

const REPORT_TIMEOUT_MS = 60000;

export const labRequestsApi = api.injectEndpoints({
  endpoints: builder => ({
    watchLabRequest: defineLiveQuery(builder, (requestId, { firestore }) =>
      doc(firestore, 'labRequests', requestId)
    ),

    watchOwnLabRequests: defineLiveQuery(builder, ({ itemLimit }, context) =>
      queryOwnDocuments(context, 'labRequests', orderBy('createdAt', 'desc'), limit(itemLimit))
    ),

    /** `sortOrder` is earliestVisit or latestVisit. */
    watchLabRequestQueue: defineLiveQuery(
      builder,
      ({ status, sortOrder, itemLimit }, { firestore }) => {
        const direction = sortOrder === 'earliestVisit' ? 'asc' : 'desc';
        return query(
          collection(firestore, 'labRequests'),
          where('status', '==', status),
          orderBy('date', direction),
          orderBy('time', direction),
          limit(itemLimit)
        );
      }
    ),

    cancelLabRequest: defineCallable(builder, 'cancelLabRequest'),
    scheduleLabRequest: defineCallable(builder, 'scheduleLabRequest'),
    completeLabRequest: defineCallable(builder, 'completeLabRequest'),
    declineLabRequest: defineCallable(builder, 'declineLabRequest'),
    attachLabReport: defineCallable(builder, 'attachLabReport', { timeoutMs: REPORT_TIMEOUT_MS }),
  }),
});

export const {
  useAttachLabReportMutation,
  useCancelLabRequestMutation,
  useCompleteLabRequestMutation,
  useDeclineLabRequestMutation,
  useScheduleLabRequestMutation,
  useWatchLabRequestQuery,
} = labRequestsApi;
