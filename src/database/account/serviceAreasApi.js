import { collection, limit, query, where } from 'firebase/firestore';

import { api, defineCallable } from '../api.js';
import { buildPrefixConstraints } from '../buildPrefixConstraints.js';
import { createReadFn } from '../createQueryFn.js';
import { definePagedQuery } from '../definePagedQuery.js';
import { fetchDocuments } from '../documents.js';

const queryActiveAreas = (firestore, ...constraints) =>
  query(collection(firestore, 'serviceAreas'), where('active', '==', true), ...constraints);

export const serviceAreasApi = api
  .enhanceEndpoints({ addTagTypes: ['ServiceArea'] })
  .injectEndpoints({
    endpoints: builder => ({
      isPinCodeServed: builder.query({
        queryFn: createReadFn(async (pinCode, { firestore }) => {
          const areas = await fetchDocuments(
            queryActiveAreas(firestore, where('pinCode', '==', pinCode), limit(1))
          );
          return areas.length > 0;
        }),
        providesTags: ['ServiceArea'],
      }),
      listServiceAreas: definePagedQuery(builder, {
        buildQuery: (prefix, { firestore }) =>
          queryActiveAreas(firestore, ...buildPrefixConstraints('pinCode', prefix)),
        orderField: 'pinCode',
        providesTags: ['ServiceArea'],
      }),
      saveServiceAreas: defineCallable(builder, 'saveServiceAreas', {
        invalidatesTags: ['ServiceArea'],
      }),
    }),
  });

export const { useIsPinCodeServedQuery, useSaveServiceAreasMutation } = serviceAreasApi;
