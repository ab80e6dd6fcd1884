import { isAwaitingPayment } from '@kushal/domain/orders/orderState.js';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../widgets/Notice.js';

export const RejectedUtrNotice = ({ order }) => {
  const { t } = useTranslation('orders');
  if (!order.rejectedPaymentRef || !isAwaitingPayment(order)) return null;

  return (
    <Notice tone="warning" message={t('upi.utrRejected', { utr: order.rejectedPaymentRef })} />
  );
};
