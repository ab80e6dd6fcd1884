export const CATALOGUE_ROUTES = {
  MEDICINES: 'Medicines',
  /** Params: query?, category?, includesDoctors?. */
  SEARCH: 'Search',
  /** Params: productId. */
  PRODUCT: 'Product',
};
