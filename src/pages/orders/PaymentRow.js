import { useTranslation } from 'react-i18next';

import { ListRow } from '../../widgets/ListRow.js';
import { PAY_METHOD_ICONS } from './describeOrder.js';

/** A list row with the order's payment method, state and references. */
export const PaymentRow = ({
  order: { status, payMethod, paymentStatus, paymentRef, refundRef },
}) => {
  const { t } = useTranslation('orders');
  const isNothingDue = status === 'cancelled' && paymentStatus === 'pending';
  const details = [
    isNothingDue ? t('payment.nothingPaid') : t(`payment.statuses.${paymentStatus}`),
    paymentRef && t('payment.utr', { utr: paymentRef }),
    refundRef && t('payment.refundRef', { reference: refundRef }),
  ];

  return (
    <ListRow
      icon={PAY_METHOD_ICONS[payMethod]}
      title={t(`payment.methods.${payMethod}`)}
      subtitle={details.filter(Boolean).join('\n')}
    />
  );
};
