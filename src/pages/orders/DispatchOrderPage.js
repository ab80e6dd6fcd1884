import {
  canReviewPrescription,
  getAdvanceBlocker,
  getNextStatus,
  isOpen,
} from '@kushal/domain/orders/orderState.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActOnOrderMutation } from '../../database/orders/dispatchApi.js';
import { useWatchOrderQuery } from '../../database/orders/ordersApi.js';
import { ORDER_ROUTES } from '../../routes/orders.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { DetailSkeleton } from '../../widgets/DetailSkeleton.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { formatOrderTitle } from './describeOrder.js';
import { CustomerCard } from './dispatch/CustomerCard.js';
import { OrderActionSheet } from './dispatch/OrderActionSheet.js';
import { PaymentSection } from './dispatch/PaymentSection.js';
import { PrescriptionDecision } from './dispatch/PrescriptionDecision.js';
import { PrescriptionSection } from './dispatch/PrescriptionSection.js';
import { OrderItemsCard } from './OrderItemsCard.js';
import { OrderTimeline } from './OrderTimeline.js';

/** The prescription's review, then the step to the next status or the reason that blocks it. */
const AdvanceFooter = ({ order, onAsk }) => {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const [actOnOrder] = useActOnOrderMutation();
  const nextStatus = getNextStatus(order);
  const blocker = getAdvanceBlocker(order);

  const advanceOrder = () => {
    if (nextStatus === 'packed') return navigation.navigate(ORDER_ROUTES.PACKING, { order });
    if (nextStatus === 'delivered') return onAsk('markDelivered');
    return actOnOrder({ name: 'advanceOrder', order, values: { batches: [] } }).unwrap();
  };

  if (canReviewPrescription(order)) return <PrescriptionDecision order={order} onAsk={onAsk} />;
  if (blocker)
    return (
      <AppText variant="caption" color="secondaryText" align="center">
        {t(`errors.${blocker}`)}
      </AppText>
    );
  return <Button label={t(`dispatch.advance.${nextStatus}`)} onPress={advanceOrder} />;
};

/** One order for an operator, live, with every action that its state allows. */
export const DispatchOrderPage = ({
  route: {
    params: { orderId },
  },
}) => {
  const { t } = useTranslation('orders');
  const query = useWatchOrderQuery(orderId);
  const loadedOrder = query.currentData;
  const [openAction, setOpenAction] = useState(null);
  const askAction = actionKey => setOpenAction({ actionKey, order: loadedOrder });

  return (
    <Page
      title={formatOrderTitle(loadedOrder, t)}
      footer={
        loadedOrder &&
        isOpen(loadedOrder) && <AdvanceFooter order={loadedOrder} onAsk={askAction} />
      }
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {order => (
          <>
            <CustomerCard order={order} />
            <SectionHeader title={t('dispatch.pickList')} />
            <OrderItemsCard items={order.items} />
            {order.prescription && <PrescriptionSection order={order} />}
            <PaymentSection order={order} onAsk={askAction} />
            <OrderTimeline order={order} />
            {order.status === 'out_for_delivery' && (
              <Button
                variant="outlined"
                tone="error"
                label={t('dispatch.failedDelivery')}
                onPress={() => askAction('failDelivery')}
              />
            )}
            {isOpen(order) && (
              <Button
                variant="text"
                tone="error"
                label={t('order.cancel')}
                onPress={() => askAction('cancel')}
              />
            )}
          </>
        )}
      </QueryView>
      {openAction && <OrderActionSheet {...openAction} onClose={() => setOpenAction(null)} />}
    </Page>
  );
};
