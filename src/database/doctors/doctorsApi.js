import { DOCTOR_INDEX_SHARD_COUNT, unpackIndexShards } from '@kushal/domain/doctors/doctorIndex.js';
import { collection, doc, limit, query, where } from 'firebase/firestore';

import { withTimeout } from '../../utilities/withTimeout.js';
import { api, defineCallable } from '../api.js';
import { createQueryFn, createReadFn } from '../createQueryFn.js';
import { defineLiveQuery } from '../defineLiveQuery.js';
import { definePagedQuery } from '../definePagedQuery.js';
import { fetchDocuments, fetchRequiredDocument } from '../documents.js';

const MAX_ON_CALL_DOCTORS = 50;
const REVIEW_PAGE_SIZE = 5;

/** The index is large, so it is fetched again only when it is this old. */
export const DOCTOR_INDEX_MAX_AGE_SECONDS = 600;

const queryVerifiedDoctors = (firestore, ...constraints) =>
  query(collection(firestore, 'doctors'), where('verification', '==', 'verified'), ...constraints);

/** On a weak signal the download can outlast the timeout, and its result then replaces the error. */
const fetchDoctorIndex = async (arg, { firestore, timeouts, dispatch }) => {
  const shards = query(collection(firestore, 'doctorIndex'), limit(DOCTOR_INDEX_SHARD_COUNT));
  const download = fetchDocuments(shards).then(unpackIndexShards);
  const storeLateResult = value =>
    dispatch(api.util.upsertQueryEntries([{ endpointName: 'getDoctorIndex', arg, value }]));
  try {
    return await withTimeout(download, timeouts.readMs);
  } catch (error) {
    download.then(storeLateResult, () => {});
    throw error;
  }
};

const hasDoctorWithKey = async (searchKey, { firestore }) => {
  const doctors = await fetchDocuments(
    queryVerifiedDoctors(firestore, where('searchKeys', 'array-contains', searchKey), limit(1))
  );
  return doctors.length > 0;
};

export const doctorsApi = api
  .enhanceEndpoints({ addTagTypes: ['Doctor', 'DoctorIndex'] })
  .injectEndpoints({
    endpoints: builder => ({
      getDoctorIndex: builder.query({
        queryFn: createQueryFn(fetchDoctorIndex),
        providesTags: ['DoctorIndex'],
        // A refresh of the list also refreshes the next slot on its cards.
        onQueryStarted: (argument, { dispatch }) => {
          dispatch(api.util.invalidateTags(['Doctor']));
        },
      }),
      hasDoctorWithKey: builder.query({ queryFn: createReadFn(hasDoctorWithKey) }),
      getDoctor: builder.query({
        queryFn: createReadFn((doctorId, { firestore }) =>
          fetchRequiredDocument(firestore, 'doctors', doctorId)
        ),
        providesTags: (doctor, error, doctorId) => [{ type: 'Doctor', id: doctorId }],
      }),
      watchDoctor: defineLiveQuery(
        builder,
        (doctorId, { firestore }) => doc(firestore, 'doctors', doctorId),
        { keepUnusedDataFor: 60 }
      ),
      watchOnCallDoctors: defineLiveQuery(
        builder,
        (argument, { firestore }) =>
          queryVerifiedDoctors(
            firestore,
            where('pediatricEmergency', '==', true),
            limit(MAX_ON_CALL_DOCTORS)
          ),
        { keepUnusedDataFor: 60 }
      ),
      listReviews: definePagedQuery(builder, {
        buildQuery: (doctorId, { firestore }) =>
          query(collection(firestore, 'reviews'), where('doctorId', '==', doctorId)),
        orderField: 'createdAt',
        direction: 'desc',
        pageSize: REVIEW_PAGE_SIZE,
        providesTags: (pages, error, doctorId) => [{ type: 'Doctor', id: doctorId }],
      }),
      reportReview: defineCallable(builder, 'reportReview'),
    }),
  });

export const {
  useGetDoctorIndexQuery,
  useGetDoctorQuery,
  useHasDoctorWithKeyQuery,
  useReportReviewMutation,
  useWatchDoctorQuery,
  useWatchOnCallDoctorsQuery,
} = doctorsApi;
