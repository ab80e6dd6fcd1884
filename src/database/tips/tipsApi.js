import { collection, query, where } from 'firebase/firestore';

import { api, defineCallable } from '../api.js';
import { createReadFn } from '../createQueryFn.js';
import { definePagedQuery } from '../definePagedQuery.js';
import { fetchDocument, fetchDocuments } from '../documents.js';

export const tipsApi = api.enhanceEndpoints({ addTagTypes: ['Tip'] }).injectEndpoints({
  endpoints: builder => ({
    listTips: definePagedQuery(builder, {
      buildQuery: ({ language, topic }, { firestore }) =>
        query(
          collection(firestore, 'tips'),
          where('isPublished', '==', true),
          where('audienceLanguages', 'array-contains', language),
          ...(topic ? [where('topic', '==', topic)] : [])
        ),
      orderField: 'publishedAt',
      direction: 'desc',
      providesTags: ['Tip'],
    }),
    getTip: builder.query({
      queryFn: createReadFn((tipId, { firestore }) => fetchDocument(firestore, 'tips', tipId)),
      providesTags: ['Tip'],
    }),
    listEditableTips: definePagedQuery(builder, {
      buildQuery: (argument, { firestore }) => collection(firestore, 'tips'),
      orderField: 'updatedAt',
      direction: 'desc',
      providesTags: ['Tip'],
    }),
    getArticleVersions: builder.query({
      queryFn: createReadFn((articleId, { firestore }) =>
        fetchDocuments(query(collection(firestore, 'tips'), where('articleId', '==', articleId)))
      ),
      keepUnusedDataFor: 0,
    }),
    saveTip: defineCallable(builder, 'saveTip', { invalidatesTags: ['Tip'] }),
  }),
});

export const { useGetArticleVersionsQuery, useGetTipQuery, useSaveTipMutation } = tipsApi;
