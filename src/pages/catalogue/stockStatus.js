import { isOrderable } from '@kushal/domain/catalogue/isOrderable.js';
import { LOW_STOCK_THRESHOLD } from '@kushal/domain/catalogue/limits.js';

/** Returns notSold, outOfStock, lowStock or inStock. */
export const getStockStatus = product => {
  if (!isOrderable(product)) return 'notSold';
  if (product.stock === 0) return 'outOfStock';
  return product.stock <= LOW_STOCK_THRESHOLD ? 'lowStock' : 'inStock';
};

export const isAvailable = product => ['inStock', 'lowStock'].includes(getStockStatus(product));
