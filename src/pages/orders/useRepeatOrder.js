import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { repeatOrder } from '../../actions/cart.js';
import { ORDER_ROUTES } from '../../routes/orders.js';

/** Returns `repeatInCart(order)`, which fills the cart from `order` and opens it. */
export const useRepeatOrder = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return async order => {
    await dispatch(repeatOrder(order));
    navigation.navigate(ORDER_ROUTES.CART, undefined, { pop: true });
  };
};
