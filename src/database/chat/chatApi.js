import { buildThreadId } from '@kushal/domain/chat/threads.js';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { api, defineCallable } from '../api.js';
import { createReadFn } from '../createQueryFn.js';
import { defineLiveQuery } from '../defineLiveQuery.js';
import { fetchDocuments } from '../documents.js';

const PARTICIPANT_FIELDS = { patient: 'patientUserId', doctor: 'doctorId' };

export const chatApi = api.injectEndpoints({
  endpoints: builder => ({
    watchThreads: defineLiveQuery(builder, ({ side, itemLimit }, { firestore, userId }) =>
      query(
        collection(firestore, 'chatThreads'),
        where(PARTICIPANT_FIELDS[side], '==', userId),
        orderBy('lastMessageAt', 'desc'),
        limit(itemLimit)
      )
    ),
    watchThread: defineLiveQuery(builder, (participants, { firestore }) =>
      doc(firestore, 'chatThreads', buildThreadId(participants))
    ),
    watchMessages: defineLiveQuery(
      builder,
      ({ patientUserId, doctorId, itemLimit }, { firestore }) =>
        query(
          collection(firestore, 'messages'),
          where('patientUserId', '==', patientUserId),
          where('doctorId', '==', doctorId),
          orderBy('sentAt', 'desc'),
          limit(itemLimit)
        )
    ),
    /** Any one appointment of the two, which lets the doctor write first. Null when there is none. */
    findSharedAppointment: builder.query({
      queryFn: createReadFn(async ({ patientUserId, doctorId }, { firestore }) => {
        const [appointment] = await fetchDocuments(
          query(
            collection(firestore, 'appointments'),
            where('userId', '==', patientUserId),
            where('doctorId', '==', doctorId),
            limit(1)
          )
        );
        return appointment;
      }),
    }),
    markThreadRead: defineCallable(builder, 'markThreadRead'),
    setThreadBlocked: defineCallable(builder, 'setThreadBlocked'),
    reportChat: defineCallable(builder, 'reportChat'),
  }),
});

export const {
  useFindSharedAppointmentQuery,
  useMarkThreadReadMutation,
  useReportChatMutation,
  useSetThreadBlockedMutation,
  useWatchThreadQuery,
} = chatApi;
