import { isOrderable } from '../catalogue/isOrderable.js';

/**
 * Returns why `qty` units of `product` cannot be ordered: `unavailable`, `out_of_stock` or
 * `insufficient_stock`. Returns null when they can. A missing product is null.
 */
export const getLineProblem = (product, qty) => {
  if (!product || !isOrderable(product)) return 'unavailable';
  if (product.stock <= 0) return 'out_of_stock';
  return product.stock < qty ? 'insufficient_stock' : null;
};
