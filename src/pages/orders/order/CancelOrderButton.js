import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelOrderMutation } from '../../../database/orders/ordersApi.js';
import { Button } from '../../../widgets/Button.js';
import { ConfirmSheet } from '../../../widgets/ConfirmSheet.js';

export const CancelOrderButton = ({ orderId }) => {
  const { t } = useTranslation('orders');
  const [cancelOrder] = useCancelOrderMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant="text"
        tone="error"
        label={t('order.cancel')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isVisible={isSheetOpen}
        title={t('order.cancelTitle')}
        message={t('order.cancelMessage')}
        confirmLabel={t('order.cancelConfirm')}
        cancelLabel={t('order.keep')}
        onConfirm={() => cancelOrder({ orderId }).unwrap()}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
