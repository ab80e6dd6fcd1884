import { productsApi } from '../database/catalogue/productsApi.js';
import { ordersApi } from '../database/orders/ordersApi.js';
import { checkoutCompleted, checkoutStarted, productsRefreshed } from '../reducers/cart.js';
import {
  selectCartBill,
  selectCartLines,
  selectCartProductIds,
  selectIdempotencyKey,
  selectPrescriptionRecordId,
} from '../selectors/cart.js';
import { waitForOutbox } from '../sync/writes.js';
import { createId } from '../utilities/createId.js';
import { removeCartLine } from './cart.js';

/** Updates the cart's prices and stock. Resolves to the read's error, or to undefined. */
export const refreshCartProducts = () => async (dispatch, getState) => {
  const productIds = selectCartProductIds(getState());
  if (productIds.length === 0) return undefined;
  const { data: products, error } = await dispatch(
    productsApi.endpoints.getProducts.initiate(productIds, { subscribe: false, forceRefetch: true })
  );
  if (!error) dispatch(productsRefreshed({ productIds, products, pricedAt: Date.now() }));
  return error;
};

/** Takes the items of a placed `order` out of the cart, then clears its idempotency key. */
export const completeCheckout = order => async dispatch => {
  await Promise.all(order.items.map(({ productId }) => dispatch(removeCartLine(productId))));
  dispatch(checkoutCompleted());
  dispatch(productsApi.util.invalidateTags(['Product']));
};

/**
 * Orders the cart, and resolves to `{ order, isReplay }`. The idempotency key is stored before the
 * request, so a retry after a lost response or a restart finds the first order.
 */
export const placeOrder =
  ({ addressId, payMethod }) =>
  async (dispatch, getState, { flushStorage }) => {
    const state = getState();
    const idempotencyKey = selectIdempotencyKey(state) ?? createId();
    dispatch(checkoutStarted(idempotencyKey));
    await flushStorage();
    await dispatch(waitForOutbox());

    const request = {
      idempotencyKey,
      lines: selectCartLines(state).map(({ product, qty }) => ({ productId: product.id, qty })),
      addressId,
      prescriptionRecordId: selectPrescriptionRecordId(state),
      payMethod,
      expectedTotalPaise: selectCartBill(state).totalPaise,
    };
    return dispatch(ordersApi.endpoints.placeOrder.initiate(request)).unwrap();
  };
