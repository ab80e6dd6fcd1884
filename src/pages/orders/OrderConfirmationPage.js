import { formatPaise } from '@kushal/domain/common/money.js';
import { canReviewPrescription, isAwaitingPayment } from '@kushal/domain/orders/orderState.js';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters.js';
import { ACCOUNT_ROUTES } from '../../routes/account.js';
import { navigateToTab } from '../../routes/app.js';
import { ORDER_ROUTES } from '../../routes/orders.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { Notice } from '../../widgets/Notice.js';
import { Page } from '../../widgets/Page.js';
import { formatOrderTitle } from './describeOrder.js';
import { OrderDetailsCard } from './order/OrderDetailsCard.js';

/** Shows the order from the server's response, so it needs no further request. */
export const OrderConfirmationPage = ({
  navigation,
  route: {
    params: { order, isReplay },
  },
}) => {
  const { t } = useTranslation('orders');
  const { formatTime } = useFormatters();
  const openPage = routeName => navigation.replace(routeName, { orderId: order.id });

  const footer = (
    <>
      {isAwaitingPayment(order) ? (
        <Button
          label={t('upi.pay', { amount: formatPaise(order.totalPaise) })}
          onPress={() => openPage(ORDER_ROUTES.UPI_PAYMENT)}
        />
      ) : (
        <Button label={t('confirmation.viewOrder')} onPress={() => openPage(ORDER_ROUTES.ORDER)} />
      )}
      <Button
        variant="text"
        label={t('confirmation.home')}
        onPress={() => navigateToTab(navigation, ACCOUNT_ROUTES.HOME)}
      />
    </>
  );

  return (
    <Page title={formatOrderTitle(order, t)} footer={footer}>
      <Card tone="success" aria-live="polite">
        <Column gap="xs" align="center">
          <Icon name="check-circle" size={64} color="success" />
          <AppText variant="title" align="center">
            {t('confirmation.title')}
          </AppText>
          <AppText color="secondaryText" align="center">
            {t(
              canReviewPrescription(order)
                ? 'confirmation.prescriptionNext'
                : 'confirmation.updates'
            )}
          </AppText>
        </Column>
      </Card>
      {isReplay && <Notice message={t('confirmation.replay')} />}
      {isAwaitingPayment(order) && (
        <Notice
          tone="warning"
          icon="clock-outline"
          message={t('upi.deadline', { time: formatTime(order.paymentDueAt) })}
        />
      )}
      <OrderDetailsCard order={order} />
    </Page>
  );
};
