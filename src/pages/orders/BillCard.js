import { formatPaise } from '@kushal/domain/common/money.js';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Divider } from '../../widgets/Divider.js';
import { Row } from '../../widgets/Row.js';

const BillRow = ({ label, amount, variant, color = 'secondaryText', amountColor = color }) => (
  <Row justify="space-between" accessible aria-label={`${label} ${amount}`}>
    <AppText variant={variant} color={color}>
      {label}
    </AppText>
    <AppText variant={variant} color={amountColor}>
      {amount}
    </AppText>
  </Row>
);

/** The amounts of a cart or an order. */
export const BillCard = ({ bill: { subtotalPaise, discountPaise, deliveryPaise, totalPaise } }) => {
  const { t } = useTranslation('orders');

  return (
    <Card>
      <Column gap="sm">
        <AppText variant="subheading">{t('bill.title')}</AppText>
        <BillRow label={t('bill.subtotal')} amount={formatPaise(subtotalPaise)} />
        {discountPaise > 0 && (
          <BillRow
            label={t('bill.discount')}
            amount={`−${formatPaise(discountPaise)}`}
            amountColor="success"
          />
        )}
        <BillRow
          label={t('bill.delivery')}
          amount={formatPaise(deliveryPaise)}
          amountColor="success"
        />
        <Divider />
        <BillRow
          label={t('bill.total')}
          amount={formatPaise(totalPaise)}
          variant="strong"
          color="text"
        />
      </Column>
    </Card>
  );
};
