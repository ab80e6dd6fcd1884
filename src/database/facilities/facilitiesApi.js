import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { api, defineCallable } from '../api.js';
import { buildPrefixConstraints } from '../buildPrefixConstraints.js';
import { createQueryFn } from '../createQueryFn.js';
import { defineLiveQuery } from '../defineLiveQuery.js';
import { refreshFacilityCache } from './refreshFacilityCache.js';

const IMPORT_TIMEOUT_MS = 60000;

/** Each search text opens a listener, so an unused one is closed soon. */
const OPERATOR_LIST_OPTIONS = { keepUnusedDataFor: 30 };

export const facilitiesApi = api.enhanceEndpoints({ addTagTypes: ['Facilities'] }).injectEndpoints({
  endpoints: builder => ({
    /** Updates the `facilities` slice, and returns no data itself. */
    refreshFacilities: builder.query({
      queryFn: createQueryFn((_, context) => refreshFacilityCache(context)),
      providesTags: ['Facilities'],
    }),

    watchFacility: defineLiveQuery(
      builder,
      (facilityId, { firestore }) => doc(firestore, 'facilities', facilityId),
      OPERATOR_LIST_OPTIONS
    ),

    watchFacilities: defineLiveQuery(
      builder,
      ({ type, namePrefix, itemLimit }, { firestore }) =>
        query(
          collection(firestore, 'facilities'),
          ...(type ? [where('type', '==', type)] : []),
          ...buildPrefixConstraints('nameKey', namePrefix),
          orderBy('nameKey'),
          limit(itemLimit)
        ),
      OPERATOR_LIST_OPTIONS
    ),

    watchPendingFacilities: defineLiveQuery(
      builder,
      ({ itemLimit }, { firestore }) =>
        query(
          collection(firestore, 'facilities'),
          where('verification', '==', 'pending'),
          orderBy('nameKey'),
          limit(itemLimit)
        ),
      OPERATOR_LIST_OPTIONS
    ),

    saveFacility: defineCallable(builder, 'saveFacility', { invalidatesTags: ['Facilities'] }),
    setFacilityVerification: defineCallable(builder, 'setFacilityVerification', {
      invalidatesTags: ['Facilities'],
    }),
    importFacilities: defineCallable(builder, 'importFacilities', { timeoutMs: IMPORT_TIMEOUT_MS }),
  }),
});

export const {
  useImportFacilitiesMutation,
  useRefreshFacilitiesQuery,
  useSaveFacilityMutation,
  useSetFacilityVerificationMutation,
  useWatchFacilityQuery,
} = facilitiesApi;
