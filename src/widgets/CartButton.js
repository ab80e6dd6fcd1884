import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ORDER_ROUTES } from '../routes/orders.js';
import { selectCartLineCount } from '../selectors/cart.js';
import { IconButton } from './IconButton.js';

/** A header action that opens the cart and shows how many products it holds. */
export const CartButton = ({ color }) => {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const count = useSelector(selectCartLineCount);

  return (
    <IconButton
      icon="cart-outline"
      color={color}
      count={count}
      label={t('cart.buttonLabel', { count })}
      onPress={() => navigation.navigate(ORDER_ROUTES.CART, undefined, { pop: true })}
    />
  );
};
