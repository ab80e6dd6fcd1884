import { findPinCodeArea } from '@kushal/domain/account/pinCodes.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters.js';
import { ORDER_ROUTES } from '../../../routes/orders.js';
import { joinDetails } from '../../../utilities/joinDetails.js';
import { AppText } from '../../../widgets/AppText.js';
import { Card } from '../../../widgets/Card.js';
import { Column } from '../../../widgets/Column.js';
import { Icon } from '../../../widgets/Icon.js';
import { Row } from '../../../widgets/Row.js';
import { formatItemsAndTotal } from '../describeOrder.js';
import { DispatchTags } from './DispatchTags.js';

export const DispatchCard = memo(({ order }) => {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { pinCode } = order.address;

  return (
    <Card onPress={() => navigation.navigate(ORDER_ROUTES.DISPATCH_ORDER, { orderId: order.id })}>
      <Row>
        <Column fill>
          <Row wrap justify="space-between">
            <AppText variant="emphasis">{order.number}</AppText>
            <AppText variant="caption" color="secondaryText">
              {formatDateTime(order.placedAt)}
            </AppText>
          </Row>
          <AppText>
            {joinDetails(order.customerName, findPinCodeArea(pinCode)?.locality ?? pinCode)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatItemsAndTotal(order, t)}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
      <DispatchTags order={order} />
    </Card>
  );
});
