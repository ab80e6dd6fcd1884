import { collection, query, where } from 'firebase/firestore';

import { api, defineCallable } from '../api.js';
import { createReadFn } from '../createQueryFn.js';
import { definePagedQuery } from '../definePagedQuery.js';
import { fetchDocument, fetchRequiredDocument } from '../documents.js';

const TAGS = ['LabTests'];

/** A lab lists a few hundred tests at most, and a test is offered by a few dozen labs. */
const TEST_PAGE_SIZE = 50;

const queryTests = (firestore, ...constraints) =>
  query(collection(firestore, 'labTests'), ...constraints);

export const labTestsApi = api.enhanceEndpoints({ addTagTypes: TAGS }).injectEndpoints({
  endpoints: builder => ({
    /** Returns every offered test name as `{ testKey, name, labCount }`, in one read. */
    getTestNames: builder.query({
      queryFn: createReadFn(async (_, { firestore }) => {
        const index = await fetchDocument(firestore, 'labTestIndex', 'names');
        return index?.tests ?? [];
      }),
      providesTags: TAGS,
    }),

    getLabTest: builder.query({
      queryFn: createReadFn((testId, { firestore }) =>
        fetchRequiredDocument(firestore, 'labTests', testId)
      ),
      providesTags: TAGS,
    }),

    listLabTests: definePagedQuery(builder, {
      buildQuery: (facilityId, { firestore }) =>
        queryTests(firestore, where('active', '==', true), where('facilityId', '==', facilityId)),
      orderField: 'testKey',
      pageSize: TEST_PAGE_SIZE,
      providesTags: TAGS,
    }),

    listTestOffers: definePagedQuery(builder, {
      buildQuery: (testKey, { firestore }) =>
        queryTests(firestore, where('active', '==', true), where('testKey', '==', testKey)),
      orderField: 'pricePaise',
      pageSize: TEST_PAGE_SIZE,
      providesTags: TAGS,
    }),

    /** For an operator: it includes the tests that are switched off. */
    listAllLabTests: definePagedQuery(builder, {
      buildQuery: (facilityId, { firestore }) =>
        queryTests(firestore, where('facilityId', '==', facilityId)),
      orderField: 'testKey',
      pageSize: TEST_PAGE_SIZE,
      providesTags: TAGS,
    }),

    saveLabTest: defineCallable(builder, 'saveLabTest', { invalidatesTags: TAGS }),

    /** A changed price reloads the tests, so that the form shows it before the next attempt. */
    requestLabVisit: defineCallable(builder, 'requestLabVisit', {
      invalidatesTags: (result, error) => (error?.reason === 'test_price_changed' ? TAGS : []),
    }),
  }),
});

export const {
  useGetLabTestQuery,
  useGetTestNamesQuery,
  useRequestLabVisitMutation,
  useSaveLabTestMutation,
} = labTestsApi;
