import { formatPaise } from '@kushal/domain/common/money.js';
import {
  canPatientCancel,
  canReplacePrescription,
  isAwaitingPayment,
  isOpen,
} from '@kushal/domain/orders/orderState.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useWatchOrderQuery } from '../../database/orders/ordersApi.js';
import { useLinks } from '../../hooks/useLinks.js';
import { useServices } from '../../hooks/useServices.js';
import { ORDER_ROUTES } from '../../routes/orders.js';
import { Button } from '../../widgets/Button.js';
import { DetailSkeleton } from '../../widgets/DetailSkeleton.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { Row } from '../../widgets/Row.js';
import { formatOrderTitle } from './describeOrder.js';
import { CancelOrderButton } from './order/CancelOrderButton.js';
import { OrderDetailsCard } from './order/OrderDetailsCard.js';
import { RejectedPrescriptionNotice } from './order/RejectedPrescriptionNotice.js';
import { RejectedUtrNotice } from './order/RejectedUtrNotice.js';
import { StatusBanner } from './order/StatusBanner.js';
import { OrderTimeline } from './OrderTimeline.js';
import { useRepeatOrder } from './useRepeatOrder.js';

const OrderFooter = ({ order }) => {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const { config } = useServices();
  const { dialNumber } = useLinks();
  const repeatInCart = useRepeatOrder();

  return (
    <Row gap="md" align="stretch">
      <Button
        fill
        variant="outlined"
        icon="phone"
        label={t('order.getHelp')}
        onPress={() => dialNumber(config.supportPhone)}
      />
      {isAwaitingPayment(order) ? (
        <Button
          fill
          label={t('upi.pay', { amount: formatPaise(order.totalPaise) })}
          onPress={() => navigation.navigate(ORDER_ROUTES.UPI_PAYMENT, { orderId: order.id })}
        />
      ) : (
        !canPatientCancel(order) && (
          <Button fill label={t('order.orderAgain')} onPress={() => repeatInCart(order)} />
        )
      )}
    </Row>
  );
};

/** Follows one order live. */
export const OrderPage = ({
  navigation,
  route: {
    params: { orderId },
  },
}) => {
  const { t } = useTranslation('orders');
  const query = useWatchOrderQuery(orderId);
  const loadedOrder = query.currentData;

  return (
    <Page
      title={formatOrderTitle(loadedOrder, t)}
      footer={loadedOrder && <OrderFooter order={loadedOrder} />}
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {order => (
          <>
            <StatusBanner order={order} />
            {canReplacePrescription(order) && <RejectedPrescriptionNotice order={order} />}
            <RejectedUtrNotice order={order} />
            <OrderTimeline order={order} />
            <OrderDetailsCard order={order} />
            {isOpen(order) && order.paymentStatus === 'submitted' && (
              <Button
                variant="text"
                label={t('upi.correctUtr')}
                onPress={() => navigation.navigate(ORDER_ROUTES.UPI_PAYMENT, { orderId })}
              />
            )}
            {canPatientCancel(order) && <CancelOrderButton orderId={orderId} />}
          </>
        )}
      </QueryView>
    </Page>
  );
};
