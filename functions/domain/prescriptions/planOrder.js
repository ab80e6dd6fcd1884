import { isOrderable } from '../catalogue/isOrderable.js';
import { groupBy } from '../common/groupBy.js';
import { MAX_CART_QUANTITY } from '../orders/limits.js';

const DROPS_PER_ML = 20;

/** For each dose unit, how many of it one pack unit holds. Other pairs have no conversion. */
const DOSES_PER_PACK_UNIT = {
  tablet: { tablet: 1, capsule: 1, unit: 1 },
  capsule: { tablet: 1, capsule: 1, unit: 1 },
  ml: { ml: 1 },
  drop: { ml: DROPS_PER_ML },
  puff: { dose: 1 },
  sachet: { unit: 1 },
};

/** Absorbs the binary rounding of a decimal dose, so that 1.1 x 100 ml is not over 110 ml. */
const ROUNDING_TOLERANCE = 1e-9;

/**
 * Returns the packs of `product` that cover the whole course of `items`, or null when the pack's
 * size or unit does not allow a calculation, as for a cream or insulin.
 */
export const countPacks = (items, { packSize, packUnit }) => {
  let packFraction = 0;
  for (const { doseAmount, doseUnit, times, dayCount } of items) {
    const dosesPerPackUnit = DOSES_PER_PACK_UNIT[doseUnit]?.[packUnit];
    if (!dosesPerPackUnit) return null;
    packFraction += (doseAmount * times.length * dayCount) / (dosesPerPackUnit * packSize);
  }
  return Math.ceil(packFraction - ROUNDING_TOLERANCE);
};

const planQuantity = (items, product) => {
  if (!items[0].productId) return { quantity: 0, issue: 'not_in_catalogue' };
  if (!product || !isOrderable(product)) return { quantity: 0, issue: 'unavailable' };
  if (product.stock === 0) return { quantity: 0, issue: 'out_of_stock' };

  const neededCount = countPacks(items, product);
  if (neededCount === null) return { quantity: 1, issue: 'unknown_quantity' };

  const quantity = Math.min(neededCount, product.stock, MAX_CART_QUANTITY);
  if (quantity === neededCount) return { quantity, neededCount, issue: null };
  const issue = quantity === MAX_CART_QUANTITY ? 'over_limit' : 'low_stock';
  return { quantity, neededCount, issue };
};

/**
 * Returns one line `{ key, name, product, quantity, neededCount, issue }` for each medicine of a
 * prescription. A line holds only the prescribed product, and `issue` names any shortfall. Items of
 * the same product, such as the steps of a taper, share a line.
 */
export const planOrder = (items, products) =>
  groupBy(items, item => item.productId ?? item.name).map(lineItems => {
    const [{ name, productId }] = lineItems;
    const product = products.find(({ id }) => id === productId) ?? null;
    return {
      key: productId ?? name,
      name,
      product,
      neededCount: null,
      ...planQuantity(lineItems, product),
    };
  });
