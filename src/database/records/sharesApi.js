import { buildShareId } from '@kushal/domain/records/shares.js';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { api, defineCallable } from '../api.js';
import { createReadFn } from '../createQueryFn.js';
import { defineLiveQuery } from '../defineLiveQuery.js';
import { fetchDocuments, queryOwnDocuments } from '../documents.js';
import { UNCACHED } from './recordsApi.js';

const RECENT_CONTACT_COUNT = 20;

const getShareReference = ({ recordId, doctorId }, { firestore }) =>
  doc(firestore, 'recordShares', buildShareId(recordId, doctorId));

/** The caller must be `patientUserId` or `doctorId`; the other is optional. */
const queryShares = ({ patientUserId, doctorId, itemLimit }, { firestore }) =>
  query(
    collection(firestore, 'recordShares'),
    ...[
      patientUserId && where('userId', '==', patientUserId),
      doctorId && where('doctorId', '==', doctorId),
    ].filter(Boolean),
    orderBy('grantedAt', 'desc'),
    limit(itemLimit)
  );

const queryRecordShares = (recordId, context) =>
  queryOwnDocuments(context, 'recordShares', where('recordId', '==', recordId));

/** Returns `{ id, name }` for each of the user's recent appointments and chats, with repeats. */
const fetchRecentDoctors = async (argument, context) => {
  const contacts = await Promise.all([
    fetchDocuments(
      queryOwnDocuments(
        context,
        'appointments',
        orderBy('start', 'desc'),
        limit(RECENT_CONTACT_COUNT)
      )
    ),
    fetchDocuments(
      query(
        collection(context.firestore, 'chatThreads'),
        where('patientUserId', '==', context.userId),
        orderBy('lastMessageAt', 'desc'),
        limit(RECENT_CONTACT_COUNT)
      )
    ),
  ]);
  return contacts
    .flat()
    .filter(({ doctorId }) => doctorId)
    .map(({ doctorId, doctorName }) => ({ id: doctorId, name: doctorName }));
};

export const sharesApi = api.injectEndpoints({
  endpoints: builder => ({
    watchShare: defineLiveQuery(builder, getShareReference, UNCACHED),
    watchOwnShares: defineLiveQuery(builder, queryShares),
    watchReceivedShares: defineLiveQuery(builder, queryShares, UNCACHED),
    watchRecordShares: defineLiveQuery(builder, queryRecordShares),
    getRecentDoctors: builder.query({ queryFn: createReadFn(fetchRecentDoctors) }),
    revokeShare: defineCallable(builder, 'revokeShare'),
  }),
});

export const { useGetRecentDoctorsQuery, useWatchRecordSharesQuery, useWatchShareQuery } =
  sharesApi;
