import { formatPaise } from '@kushal/domain/common/money.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectCartBill } from '../../../selectors/cart.js';
import { AmountActionRow } from '../../../widgets/AmountActionRow.js';

/** The cart's total and saving beside the button of a checkout step. */
export const CheckoutActionRow = buttonProps => {
  const { t } = useTranslation('orders');
  const { totalPaise, discountPaise } = useSelector(selectCartBill);
  const note =
    discountPaise > 0
      ? t('cart.saving', { amount: formatPaise(discountPaise) })
      : t('cart.freeDelivery');

  return <AmountActionRow title={formatPaise(totalPaise)} note={note} {...buttonProps} />;
};
