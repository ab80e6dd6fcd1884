import { getLineProblem } from '@kushal/domain/orders/getLineProblem.js';
import { MAX_CART_LINE_COUNT } from '@kushal/domain/orders/limits.js';
import { calculateBill } from '@kushal/domain/orders/pricing.js';
import { createSelector } from '@reduxjs/toolkit';

import { createDocumentsSelector } from './replica.js';

export const selectGuestQuantities = state => state.cart.guestQuantities;

export const selectPrescriptionRecordId = state => state.cart.prescriptionRecordId;

export const selectIdempotencyKey = state => state.cart.idempotencyKey;

const selectQuantitiesById = createSelector(
  [createDocumentsSelector('cartItems'), selectGuestQuantities],
  (cartItemsById, guestQuantities) => ({
    ...Object.fromEntries(Object.values(cartItemsById).map(item => [item.productId, item.qty])),
    ...guestQuantities,
  })
);

export const selectCartQuantity = (state, productId) => selectQuantitiesById(state)[productId] ?? 0;

export const selectCartProductIds = createSelector([selectQuantitiesById], quantitiesById =>
  Object.keys(quantitiesById).sort()
);

export const selectCartLineCount = state => selectCartProductIds(state).length;

/** The lines whose product is known: `{ product, qty, problem, previousUnitPrice }`, by name. */
export const selectCartLines = createSelector(
  [selectQuantitiesById, state => state.cart.productsById, state => state.cart.previousUnitPrices],
  (quantitiesById, productsById, previousUnitPrices) =>
    Object.entries(quantitiesById)
      .filter(([productId]) => productsById[productId])
      .map(([productId, qty]) => ({
        product: productsById[productId],
        qty,
        problem: getLineProblem(productsById[productId], qty),
        previousUnitPrice: previousUnitPrices[productId] ?? null,
      }))
      .sort((first, second) => first.product.name.localeCompare(second.product.name))
);

/** True while a line that another device added has no product details on this one. */
export const selectHasUnknownProducts = state =>
  selectCartLines(state).length < selectCartLineCount(state);

export const selectCartBill = createSelector([selectCartLines], lines =>
  calculateBill(lines.map(({ product, qty }) => ({ ...product, qty })))
);

/** The instant of the cart's oldest price, or null when a line has none. */
export const selectCartPricedAt = createSelector([selectCartLines], lines => {
  const instants = lines.map(({ product }) => product.pricedAt);
  return instants.length > 0 && instants.every(Number.isFinite) ? Math.min(...instants) : null;
});

export const selectRxProductNames = createSelector([selectCartLines], lines =>
  lines.filter(({ product }) => product.rxRequired).map(({ product }) => product.name)
);

/** The reason why the cart cannot be ordered as it is, or null. */
export const selectCheckoutBlocker = state => {
  if (selectCartLines(state).some(({ problem }) => problem)) return 'items_unavailable';
  if (selectCartLineCount(state) > MAX_CART_LINE_COUNT) return 'cart_full';
  const needsPrescription = selectRxProductNames(state).length > 0;
  return needsPrescription && !selectPrescriptionRecordId(state) ? 'prescription_required' : null;
};
