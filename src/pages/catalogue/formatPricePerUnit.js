import { getPricePerUnit } from '@kushal/domain/catalogue/unitPrices.js';
import { formatPaise } from '@kushal/domain/common/money.js';

/** Returns "₹8 per tablet", or null for a pack of one or of an unknown size. */
export const formatPricePerUnit = (product, t) =>
  product.packSize && product.packSize !== 1
    ? t(`catalogue:product.pricePer.${product.packUnit}`, {
        price: formatPaise(Math.round(getPricePerUnit(product))),
      })
    : null;
