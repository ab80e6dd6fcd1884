import { calculateUnitPrice } from '../common/money.js';

const DELIVERY_PAISE = 0;

const sumValues = values => values.reduce((total, value) => total + value, 0);

/** Returns the copy of `product` that an order keeps, so that later edits do not change it. */
export const buildOrderItem = (product, qty) => ({
  productId: product.id,
  name: product.name,
  category: product.category,
  form: product.form,
  packLabel: product.packLabel,
  manufacturer: product.manufacturer,
  rxRequired: product.rxRequired,
  mrpPaise: product.mrpPaise,
  discountPct: product.discountPct,
  qty,
  batch: null,
});

/** The unit price is rounded before it is multiplied by `qty`. */
export const calculateLineTotal = item => calculateUnitPrice(item) * item.qty;

/** Returns the amounts of `items`, each of which has `mrpPaise`, `discountPct` and `qty`. */
export const calculateBill = items => {
  const subtotalPaise = sumValues(items.map(({ mrpPaise, qty }) => mrpPaise * qty));
  const discountedPaise = sumValues(items.map(calculateLineTotal));
  return {
    subtotalPaise,
    discountPaise: subtotalPaise - discountedPaise,
    deliveryPaise: DELIVERY_PAISE,
    totalPaise: discountedPaise + DELIVERY_PAISE,
  };
};
