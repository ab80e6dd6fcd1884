import { formatPaise } from '@kushal/domain/common/money.js';
import { getKolkataDate } from '@kushal/domain/common/time.js';
import {
  canReplacePrescription,
  isAwaitingPayment,
  isOpen,
} from '@kushal/domain/orders/orderState.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters.js';
import { ORDER_ROUTES } from '../../routes/orders.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { ProductPictogram } from '../../widgets/ProductPictogram.js';
import { Row } from '../../widgets/Row.js';
import { Tag } from '../../widgets/Tag.js';
import { Touchable } from '../../widgets/Touchable.js';
import { formatItemNames } from './describeOrder.js';
import { OrderStatusTag } from './OrderStatusTag.js';
import { useRepeatOrder } from './useRepeatOrder.js';

/** An order in the patient's lists, with the action that it needs next. */
export const OrderCard = memo(({ order }) => {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const repeatInCart = useRepeatOrder();
  const params = { orderId: order.id };
  const amount = formatPaise(order.totalPaise);

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate(ORDER_ROUTES.ORDER, params)}>
        <Row gap="md">
          <ProductPictogram product={order.items[0]} size={52} />
          <Column fill>
            <AppText variant="strong" numberOfLines={2}>
              {formatItemNames(order.items)}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {joinDetails(order.number, formatDay(getKolkataDate(order.placedAt)), amount)}
            </AppText>
          </Column>
          <Icon name="chevron-right" color="secondaryText" />
        </Row>
      </Touchable>
      <Row wrap justify="space-between">
        <OrderStatusTag status={order.status} />
        {canReplacePrescription(order) && (
          <Tag tone="warning" label={t('prescription.statuses.rejected')} />
        )}
        {isAwaitingPayment(order) && (
          <Button
            isCompact
            label={t('upi.pay', { amount })}
            onPress={() => navigation.navigate(ORDER_ROUTES.UPI_PAYMENT, params)}
          />
        )}
        {!isOpen(order) && (
          <Button
            isCompact
            variant="outlined"
            icon="repeat"
            label={t('order.orderAgain')}
            onPress={() => repeatInCart(order)}
          />
        )}
      </Row>
    </Card>
  );
});
