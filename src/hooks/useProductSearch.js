import { removeDuplicateProducts } from '@kushal/domain/search/createSearchEngine.js';
import { useMemo } from 'react';

import { productsApi } from '../database/catalogue/productsApi.js';

/**
 * Searches for `text` with `filters`, and returns a query for `PagedList`. Each argument has its
 * own cache entry, so a slow response to an old one cannot replace a newer one. While a new search
 * loads, the previous products stay, with `isOutdated`.
 */
export const useProductSearch = ({ text, filters }, options) => {
  const result = productsApi.endpoints.searchProducts.useInfiniteQuery({ text, filters }, options);
  const isOutdated =
    !result.currentData && result.isFetching && result.data?.pages[0].products.length > 0;
  const pages = (isOutdated ? result.data : result.currentData)?.pages;
  const products = useMemo(
    () => pages && removeDuplicateProducts(pages.flatMap(page => page.products)),
    [pages]
  );
  return { ...result, currentData: products, correctedTerm: pages?.[0].correctedTerm, isOutdated };
};
