import { deleteDoc, doc, limit, orderBy, setDoc, where } from 'firebase/firestore';

import { withTimeout } from '../../utilities/withTimeout.js';
import { api, defineCallable } from '../api.js';
import { createQueryFn } from '../createQueryFn.js';
import { defineLiveQuery } from '../defineLiveQuery.js';
import { queryOwnDocuments } from '../documents.js';

/** A doctor's device drops a shared record as soon as no screen shows it. */
export const UNCACHED = { keepUnusedDataFor: 0 };

const getRecordReference = (recordId, { firestore }) => doc(firestore, 'records', recordId);

const queryRecords = ({ profileId, type, searchKey, itemLimit }, context) =>
  queryOwnDocuments(
    context,
    'records',
    ...[
      profileId && where('profileId', '==', profileId),
      type && where('type', '==', type),
      searchKey && where('searchKeys', 'array-contains', searchKey),
    ].filter(Boolean),
    orderBy('date', 'desc'),
    limit(itemLimit)
  );

/** Bypasses the outbox: the form must stay open, with its pages, until the server has the record. */
const createRecord = async ({ id, ...record }, context) => {
  const reference = getRecordReference(id, context);
  try {
    await withTimeout(setDoc(reference, record), context.timeouts.callMs);
  } catch (error) {
    // A write that timed out is still queued, and must not outlive an abandoned form.
    if (error.reason === 'unreachable') deleteDoc(reference).catch(() => {});
    throw error;
  }
};

export const recordsApi = api.injectEndpoints({
  endpoints: builder => ({
    watchRecords: defineLiveQuery(builder, queryRecords, { keepUnusedDataFor: 300 }),
    getRecord: defineLiveQuery(builder, getRecordReference),
    getSharedRecord: defineLiveQuery(builder, getRecordReference, UNCACHED),
    getFileUrl: builder.query({
      queryFn: createQueryFn((fileId, { mediaStore }) => mediaStore.getUrl(fileId)),
      ...UNCACHED,
    }),
    createRecord: builder.mutation({ queryFn: createQueryFn(createRecord) }),
    deleteRecord: defineCallable(builder, 'deleteRecord'),
  }),
});

export const { useGetFileUrlQuery, useGetRecordQuery, useGetSharedRecordQuery } = recordsApi;
