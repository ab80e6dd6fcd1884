import { LOW_STOCK_THRESHOLD } from '@kushal/domain/catalogue/limits.js';
import { buildNameKey } from '@kushal/domain/catalogue/nameKeys.js';
import { MINUTE_MS } from '@kushal/domain/common/time.js';
import { collection, query, where } from 'firebase/firestore';

import { api, defineCallable } from '../api.js';
import { buildPrefixConstraints } from '../buildPrefixConstraints.js';
import { createReadFn } from '../createQueryFn.js';
import { definePagedQuery } from '../definePagedQuery.js';
import { fetchRequiredDocument } from '../documents.js';

/** A preview uploads up to 2 MB, and the last step of an import rebuilds the search vocabulary. */
const IMPORT_TIMEOUT_MS = 5 * MINUTE_MS;

const FILTER_CONSTRAINTS = {
  all: () => [],
  lowStock: () => [where('active', '==', true), where('stock', '<=', LOW_STOCK_THRESHOLD)],
  unconfirmed: () => [where('isCompositionComplete', '==', false)],
  inactive: () => [where('active', '==', false)],
};

const SORT_ORDERS = {
  name: { orderField: 'nameKey', direction: 'asc' },
  lowestPrice: { orderField: 'pricePaise', direction: 'asc' },
  highestPrice: { orderField: 'pricePaise', direction: 'desc' },
  highestDiscount: { orderField: 'discountPct', direction: 'desc' },
  lowestStock: { orderField: 'stock', direction: 'asc' },
  highestStock: { orderField: 'stock', direction: 'desc' },
};

const queryByNamePrefix = (documents, text) =>
  query(documents, ...buildPrefixConstraints('nameKey', buildNameKey(text)));

/**
 * Returns the sort orders that Firestore's indexes allow, the default first. A range condition
 * fixes the sort field, so a name search of the low-stock list has none.
 */
export const listInventorySortOrders = ({ searchText, filter }) => {
  if (filter === 'lowStock') return searchText ? [] : ['lowestStock'];
  return filter === 'all' && !searchText ? Object.keys(SORT_ORDERS) : ['name'];
};

const buildInventoryQuery = ({ searchText, filter, sortOrder }, { firestore }) => {
  if (!listInventorySortOrders({ searchText, filter }).includes(sortOrder)) {
    throw new Error(
      `sortOrder ${sortOrder} is not supported with filter ${filter} and this searchText`
    );
  }
  const products = query(collection(firestore, 'products'), ...FILTER_CONSTRAINTS[filter]());
  return searchText ? queryByNamePrefix(products, searchText) : products;
};

const defineDocumentQuery = (builder, collectionName, options) =>
  builder.query({
    queryFn: createReadFn((id, { firestore }) =>
      fetchRequiredDocument(firestore, collectionName, id)
    ),
    ...options,
  });

const PRODUCT_WRITE = { invalidatesTags: ['Product'] };

export const inventoryApi = api
  .enhanceEndpoints({ addTagTypes: ['Product', 'Supplier'] })
  .injectEndpoints({
    endpoints: builder => ({
      /** The argument is `{ searchText, filter, sortOrder }`; see `listInventorySortOrders`. */
      listInventory: definePagedQuery(builder, {
        buildQuery: buildInventoryQuery,
        getOrder: ({ sortOrder }) => SORT_ORDERS[sortOrder],
        providesTags: ['Product'],
      }),
      listSuppliers: definePagedQuery(builder, {
        buildQuery: (searchText, { firestore }) =>
          queryByNamePrefix(collection(firestore, 'suppliers'), searchText),
        orderField: 'nameKey',
        providesTags: ['Supplier'],
      }),
      // The editor never starts from a cached product, whose values may be out of date.
      getInventoryProduct: defineDocumentQuery(builder, 'products', {
        providesTags: ['Product'],
        keepUnusedDataFor: 0,
      }),
      getInventorySupplier: defineDocumentQuery(builder, 'suppliers', {
        providesTags: ['Supplier'],
      }),

      createProduct: defineCallable(builder, 'createProduct', PRODUCT_WRITE),
      updateProduct: defineCallable(builder, 'updateProduct', PRODUCT_WRITE),
      adjustStock: defineCallable(builder, 'adjustStock', PRODUCT_WRITE),
      confirmCompositions: defineCallable(builder, 'confirmCompositions', PRODUCT_WRITE),
      saveSupplier: defineCallable(builder, 'saveSupplier', { invalidatesTags: ['Supplier'] }),
      previewPriceList: defineCallable(builder, 'previewPriceList', {
        timeoutMs: IMPORT_TIMEOUT_MS,
      }),
      applyPriceList: defineCallable(builder, 'applyPriceList', {
        timeoutMs: IMPORT_TIMEOUT_MS,
        // Lists reload when the import ends or fails, not after each part.
        invalidatesTags: result => (result?.isComplete === false ? [] : ['Product', 'Supplier']),
      }),
    }),
  });

export const {
  useAdjustStockMutation,
  useApplyPriceListMutation,
  useConfirmCompositionsMutation,
  useCreateProductMutation,
  useGetInventoryProductQuery,
  useGetInventorySupplierQuery,
  usePreviewPriceListMutation,
  useSaveSupplierMutation,
  useUpdateProductMutation,
} = inventoryApi;
