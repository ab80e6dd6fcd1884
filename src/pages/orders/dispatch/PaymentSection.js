import { formatPaise } from '@kushal/domain/common/money.js';
import { canRecordCash } from '@kushal/domain/orders/orderState.js';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../widgets/Button.js';
import { Card } from '../../../widgets/Card.js';
import { Row } from '../../../widgets/Row.js';
import { SectionHeader } from '../../../widgets/SectionHeader.js';
import { PaymentRow } from '../PaymentRow.js';

/** The order's payment, with the actions that its state allows. */
export const PaymentSection = ({ order, onAsk }) => {
  const { t } = useTranslation('orders');
  const { status, paymentStatus, totalPaise } = order;

  return (
    <>
      <SectionHeader title={t('dispatch.paymentTitle', { amount: formatPaise(totalPaise) })} />
      <Card isList>
        <PaymentRow order={order} />
      </Card>
      {paymentStatus === 'submitted' && (
        <Row wrap align="stretch">
          <Button
            fill
            variant="outlined"
            tone="error"
            label={t('dispatch.utrNotFound')}
            onPress={() => onAsk('rejectUtr')}
          />
          <Button fill label={t('dispatch.match')} onPress={() => onAsk('matchPayment')} />
        </Row>
      )}
      {canRecordCash(order) && (
        <Button
          variant="outlined"
          icon="cash"
          label={t('dispatch.recordCash')}
          onPress={() => onAsk('recordCash')}
        />
      )}
      {paymentStatus === 'refund_due' && (
        <Button label={t('dispatch.markRefunded')} onPress={() => onAsk('markRefunded')} />
      )}
      {paymentStatus === 'pending' && (
        <Button
          isCompact
          variant="text"
          label={t(status === 'cancelled' ? 'dispatch.recordLatePayment' : 'dispatch.recordUpi')}
          onPress={() => onAsk('matchPayment')}
        />
      )}
    </>
  );
};
