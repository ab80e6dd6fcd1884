import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFindOrderByKeyQuery } from '../../../database/orders/ordersApi.js';
import { selectIdempotencyKey } from '../../../selectors/cart.js';
import { Button } from '../../../widgets/Button.js';
import { Notice } from '../../../widgets/Notice.js';
import { useFinishCheckout } from '../checkout/useFinishCheckout.js';

/** Appears when an attempt whose response was lost did place its order. */
export const PlacedOrderNotice = () => {
  const { t } = useTranslation('orders');
  const finishCheckout = useFinishCheckout();
  const idempotencyKey = useSelector(selectIdempotencyKey);
  const isFocused = useIsFocused();
  const { currentData: order } = useFindOrderByKeyQuery(idempotencyKey, {
    skip: !idempotencyKey || !isFocused,
  });
  if (!order) return null;

  return (
    <Notice
      tone="success"
      title={t('cart.alreadyPlacedTitle', { number: order.number })}
      message={t('cart.alreadyPlacedMessage')}
    >
      <Button
        isCompact
        variant="outlined"
        label={t('confirmation.viewOrder')}
        onPress={() => finishCheckout({ order, isReplay: true })}
      />
    </Notice>
  );
};
