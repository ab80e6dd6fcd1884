import { addListener } from '@reduxjs/toolkit';

import { documentsReceived } from '../../reducers/replica.js';
import { selectHasUnknownProducts } from '../../selectors/cart.js';
import { watchReplica } from '../../sync/watchReplica.js';
import { mergeGuestCart } from '../cart.js';
import { refreshCartProducts } from '../checkout.js';

const watchCart = () => dispatch => {
  dispatch(mergeGuestCart());
  return dispatch(watchReplica('cartItems'));
};

/** Reads the products of lines that arrive from the server, so that the cart's total is complete. */
const watchUnknownProducts = () => dispatch =>
  dispatch(
    addListener({
      predicate: (action, state) =>
        documentsReceived.match(action) && selectHasUnknownProducts(state),
      effect: () => dispatch(refreshCartProducts()),
    })
  );

export const ordersTasks = { app: [], account: [watchCart, watchUnknownProducts] };
