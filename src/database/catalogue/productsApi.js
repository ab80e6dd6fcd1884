import { createSearchEngine } from '@kushal/domain/search/createSearchEngine.js';
import { collection, doc, getDocFromServer, query, where } from 'firebase/firestore';

import { api } from '../api.js';
import { createReadFn } from '../createQueryFn.js';
import { definePagedQuery } from '../definePagedQuery.js';
import { fetchDocument } from '../documents.js';
import { createFirestoreSearchSource, readProduct } from './createFirestoreSearchSource.js';

/** Each pause in typing adds a cache entry, so they are dropped sooner than other data. */
const SEARCH_CACHE_SECONDS = 300;
const SIMILAR_PAGE_SIZE = 6;
const OFFER_PAGE_SIZE = 12;

const enginesByFirestore = new WeakMap();

const getSearchEngine = firestore => {
  if (!enginesByFirestore.has(firestore)) {
    const dataSource = createFirestoreSearchSource(firestore);
    enginesByFirestore.set(firestore, createSearchEngine({ dataSource }));
  }
  return enginesByFirestore.get(firestore);
};

/** Resolves to null for a missing or inactive product. The rules deny reading an inactive one. */
const fetchActiveProduct = async (id, { firestore }) => {
  try {
    const snapshot = await getDocFromServer(doc(firestore, 'products', id));
    return snapshot.get('active') ? readProduct(snapshot) : null;
  } catch (error) {
    if (error.code === 'permission-denied') return null;
    throw error;
  }
};

const queryActiveProducts = (firestore, constraint) =>
  query(collection(firestore, 'products'), where('active', '==', true), constraint);

/** Lets a listed product's page open without a request, offline too. */
const cacheProducts = products =>
  api.util.upsertQueryEntries(
    products.map(product => ({ endpointName: 'getProduct', arg: product.id, value: product }))
  );

export const productsApi = api.enhanceEndpoints({ addTagTypes: ['Product'] }).injectEndpoints({
  endpoints: builder => ({
    getProduct: builder.query({
      queryFn: createReadFn(fetchActiveProduct),
      keepUnusedDataFor: SEARCH_CACHE_SECONDS,
      providesTags: ['Product'],
    }),

    /** Returns the active products among `ids`, in that order. */
    getProducts: builder.query({
      queryFn: createReadFn(async (ids, context) =>
        (await Promise.all(ids.map(id => fetchActiveProduct(id, context)))).filter(Boolean)
      ),
      providesTags: ['Product'],
    }),

    /** The argument is `{ text, filters }`, and a page is the result of the engine's `fetchPage`. */
    searchProducts: builder.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor ?? undefined,
      },
      queryFn: createReadFn(async ({ queryArg, pageParam: cursor }, { firestore, dispatch }) => {
        const page = await getSearchEngine(firestore).fetchPage({ ...queryArg, cursor });
        dispatch(cacheProducts(page.products));
        return page;
      }),
      keepUnusedDataFor: SEARCH_CACHE_SECONDS,
      providesTags: ['Product'],
    }),

    getProductSupplier: builder.query({
      queryFn: createReadFn((id, { firestore }) => fetchDocument(firestore, 'suppliers', id)),
    }),

    listOffers: definePagedQuery(builder, {
      buildQuery: (_, { firestore }) =>
        queryActiveProducts(firestore, where('discountPct', '>', 0)),
      orderField: 'discountPct',
      direction: 'desc',
      pageSize: OFFER_PAGE_SIZE,
      providesTags: ['Product'],
    }),

    listProductsByComposition: definePagedQuery(builder, {
      buildQuery: (compositionKey, { firestore }) =>
        queryActiveProducts(firestore, where('compositionKey', '==', compositionKey)),
      orderField: 'pricePaise',
      pageSize: SIMILAR_PAGE_SIZE,
      providesTags: ['Product'],
    }),
  }),
});

export const { useGetProductQuery, useGetProductsQuery, useGetProductSupplierQuery } = productsApi;
