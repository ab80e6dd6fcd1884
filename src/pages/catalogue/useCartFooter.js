import { useSelector } from 'react-redux';

import { selectCartLineCount } from '../../selectors/cart.js';
import { CartSummaryBar } from '../../widgets/CartSummaryBar.js';

/** Returns a page's `footer`: the cart's summary, or null while the cart is empty. */
export const useCartFooter = () =>
  useSelector(state => selectCartLineCount(state) > 0) ? <CartSummaryBar /> : null;
