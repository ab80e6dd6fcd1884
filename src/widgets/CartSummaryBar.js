import { formatPaise } from '@kushal/domain/common/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ORDER_ROUTES } from '../routes/orders.js';
import { selectCartBill, selectCartLineCount } from '../selectors/cart.js';
import { AmountActionRow } from './AmountActionRow.js';

/** The cart's total with "View cart". Pass it as a page's `footer` while the cart has a line. */
export const CartSummaryBar = () => {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const count = useSelector(selectCartLineCount);
  const { totalPaise } = useSelector(selectCartBill);
  if (count === 0) return null;

  return (
    <AmountActionRow
      title={t('itemsAndTotal', { count, total: formatPaise(totalPaise) })}
      note={t('cart.freeDelivery')}
      label={t('cart.view')}
      onPress={() => navigation.navigate(ORDER_ROUTES.CART, undefined, { pop: true })}
    />
  );
};
