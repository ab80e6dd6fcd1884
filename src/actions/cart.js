import { DomainError } from '@kushal/domain/common/DomainError.js';
import { MAX_CART_LINE_COUNT, MAX_CART_QUANTITY } from '@kushal/domain/orders/limits.js';

import {
  guestCartMerged,
  guestQuantityChanged,
  prescriptionAttached,
  productAdded,
  productRemoved,
} from '../reducers/cart.js';
import {
  selectCartLineCount,
  selectCartQuantity,
  selectGuestQuantities,
} from '../selectors/cart.js';
import { selectUserId } from '../selectors/session.js';
import { queueDelete, queueSet } from '../sync/writes.js';

const queueCartItem = (userId, productId, qty) =>
  queueSet('cartItems', `${userId}_${productId}`, { userId, productId, qty });

export const removeCartLine = productId => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  const deletion = userId && dispatch(queueDelete('cartItems', `${userId}_${productId}`));
  dispatch(productRemoved(productId));
  await deletion;
};

/**
 * Sets the quantity of `product`, at most MAX_CART_QUANTITY. Zero removes its line.
 * Its price counts as current unless `product.pricedAt` gives an earlier instant.
 */
export const setCartQuantity =
  ({ product, quantity }) =>
  async (dispatch, getState) => {
    if (quantity <= 0) return dispatch(removeCartLine(product.id));

    if (selectCartQuantity(getState(), product.id) === 0) {
      if (selectCartLineCount(getState()) >= MAX_CART_LINE_COUNT)
        throw new DomainError('cart_full');
      dispatch(productAdded({ pricedAt: Date.now(), ...product }));
    }
    const userId = selectUserId(getState());
    const qty = Math.min(quantity, MAX_CART_QUANTITY);
    return dispatch(
      userId
        ? queueCartItem(userId, product.id, qty)
        : guestQuantityChanged({ productId: product.id, quantity: qty })
    );
  };

/** Attaches the user's record `recordId` to the next order. Null detaches it. */
export const attachPrescription = recordId => prescriptionAttached(recordId);

/** Adds the guest's lines to the account's cart. For a product in both, the guest's quantity wins. */
export const mergeGuestCart = () => (dispatch, getState) => {
  const userId = selectUserId(getState());
  Object.entries(selectGuestQuantities(getState())).forEach(([productId, qty]) => {
    dispatch(queueCartItem(userId, productId, qty));
  });
  dispatch(guestCartMerged());
};

/**
 * Puts the items of `order` in the cart, with its prescription unless that was rejected. The cart
 * page then replaces the order's prices with the current ones.
 */
export const repeatOrder =
  ({ items, prescription, placedAt }) =>
  async dispatch => {
    if (prescription && prescription.status !== 'rejected') {
      dispatch(attachPrescription(prescription.recordId));
    }
    await Promise.all(
      items.map(({ productId, qty, ...item }) => {
        const product = { ...item, id: productId, stock: qty, active: true, pricedAt: placedAt };
        return dispatch(setCartQuantity({ product, quantity: qty }));
      })
    );
  };
