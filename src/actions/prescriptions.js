import { attachPrescription, setCartQuantity } from './cart.js';

/** Puts the `lines` of `planOrder` that have a quantity into the cart, with their prescription. */
export const fillCartFromPrescription = (recordId, lines) => async dispatch => {
  await dispatch(attachPrescription(recordId));
  for (const { product, quantity } of lines) {
    if (quantity > 0) await dispatch(setCartQuantity({ product, quantity }));
  }
};
