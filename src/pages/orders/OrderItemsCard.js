import { formatPaise } from '@kushal/domain/common/money.js';
import { formatExpiry } from '@kushal/domain/orders/batches.js';
import { calculateLineTotal } from '@kushal/domain/orders/pricing.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsTextLarge } from '../../hooks/useIsTextLarge.js';
import { SPACING } from '../../styles/tokens.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { ProductPictogram } from '../../widgets/ProductPictogram.js';
import { Row } from '../../widgets/Row.js';

const OrderItemRow = ({ item }) => {
  const { t } = useTranslation('orders');
  const isTextLarge = useIsTextLarge();
  const { name, qty, packLabel, manufacturer, batch } = item;
  const details = [
    joinDetails(packLabel, manufacturer),
    batch && t('order.batch', { number: batch.number, expiry: formatExpiry(batch.expiry) }),
  ];

  return (
    <Row gap="md" style={styles.row}>
      <ProductPictogram product={item} size={44} />
      <Column fill>
        <Row wrap={isTextLarge} align="flex-start" justify="space-between" style={styles.heading}>
          <AppText variant="strong">{t('order.itemTitle', { name, qty })}</AppText>
          <AppText variant="strong" style={styles.total}>
            {formatPaise(calculateLineTotal(item))}
          </AppText>
        </Row>
        {details.filter(Boolean).map(detail => (
          <AppText key={detail} variant="caption" color="secondaryText">
            {detail}
          </AppText>
        ))}
      </Column>
    </Row>
  );
};

export const OrderItemsCard = ({ items }) => (
  <Card isList>
    {items.map(item => (
      <OrderItemRow key={item.productId} item={item} />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  total: { flexShrink: 0 },
  row: { paddingVertical: SPACING.md },
  heading: { rowGap: 0 },
});
