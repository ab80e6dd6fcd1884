import { useTranslation } from 'react-i18next';

import { Row } from '../../../widgets/Row.js';
import { Tag } from '../../../widgets/Tag.js';
import { OrderStatusTag } from '../OrderStatusTag.js';

const PRESCRIPTION_TONES = { pending: 'warning', approved: 'success', rejected: 'error' };

const PAYMENT_TAGS = {
  submitted: { labelKey: 'dispatch.utrToMatch', tone: 'warning' },
  paid: { labelKey: 'payment.statuses.paid', tone: 'success' },
  refund_due: { labelKey: 'payment.statuses.refund_due', tone: 'error' },
  refunded: { labelKey: 'payment.statuses.refunded', tone: 'neutral' },
};

const getPaymentTag = ({ status, payMethod, paymentStatus }) => {
  if (paymentStatus !== 'pending') return PAYMENT_TAGS[paymentStatus];
  if (status === 'cancelled') return { labelKey: 'payment.nothingPaid', tone: 'neutral' };
  if (status === 'delivered') return { labelKey: 'dispatch.cashToRecord', tone: 'warning' };
  return {
    labelKey: payMethod === 'cod' ? 'payment.methods.cod' : 'payment.statuses.pending',
    tone: 'neutral',
  };
};

/** The order's status, and what its prescription and its payment need from an operator. */
export const DispatchTags = ({ order }) => {
  const { t } = useTranslation('orders');
  const { status, prescription } = order;
  const { labelKey, tone } = getPaymentTag(order);

  return (
    <Row gap="xs" wrap>
      <OrderStatusTag status={status} />
      {status === 'placed' && prescription && (
        <Tag
          label={t(`prescription.statuses.${prescription.status}`)}
          tone={PRESCRIPTION_TONES[prescription.status]}
        />
      )}
      <Tag label={t(labelKey)} tone={tone} />
    </Row>
  );
};
