import { formatPaise } from '@kushal/domain/common/money.js';
import { formatExpiry } from '@kushal/domain/orders/batches.js';
import { calculateLineTotal } from '@kushal/domain/orders/pricing.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { ListRow } from '../../widgets/ListRow.js';
import { ProductPictogram } from '../../widgets/ProductPictogram.js';

const OrderItemRow = ({ item }) => {
  const { t } = useTranslation('orders');
  const { name, qty, packLabel, manufacturer, batch } = item;
  const details = [
    [packLabel, manufacturer].filter(Boolean).join(' · '),
    batch && t('order.batch', { number: batch.number, expiry: formatExpiry(batch.expiry) }),
  ];

  return (
    <ListRow
      leading={<ProductPictogram product={item} size={44} />}
      title={t('order.itemTitle', { name, qty })}
      subtitle={details.filter(Boolean).join('\n')}
      trailing={
        <AppText variant="strong" style={styles.amount}>
          {formatPaise(calculateLineTotal(item))}
        </AppText>
      }
    />
  );
};

export const OrderItemsCard = ({ items }) => (
  <Card isList>
    {items.map(item => (
      <OrderItemRow key={item.productId} item={item} />
    ))}
  </Card>
);

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
