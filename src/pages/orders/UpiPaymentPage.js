import { canSubmitUtr, isAwaitingPayment } from '@kushal/domain/orders/orderState.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useSubmitOrderUtrMutation,
  useSwitchOrderToCashMutation,
  useWatchOrderQuery,
} from '../../database/orders/ordersApi.js';
import { ORDER_ROUTES } from '../../routes/orders.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { ConfirmSheet } from '../../widgets/ConfirmSheet.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { RejectedUtrNotice } from './order/RejectedUtrNotice.js';
import { UpiOptionsCard } from './order/UpiOptionsCard.js';
import { useUtrForm } from './useUtrForm.js';

const SwitchToCashButton = ({ orderId, onSwitched }) => {
  const { t } = useTranslation('orders');
  const [switchToCash] = useSwitchOrderToCashMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant="text"
        icon="cash"
        label={t('upi.switchToCash')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isVisible={isSheetOpen}
        isDestructive={false}
        title={t('upi.switchTitle')}
        message={t('upi.switchMessage')}
        confirmLabel={t('upi.switchConfirm')}
        onConfirm={() => switchToCash({ orderId }).unwrap().then(onSwitched)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

const UtrForm = ({ order, onDone }) => {
  const { t } = useTranslation('orders');
  const [submitUtr] = useSubmitOrderUtrMutation();
  const form = useUtrForm(order.paymentRef ?? '');
  const orderId = order.id;

  return (
    <FormPage
      title={t('upi.title')}
      form={form}
      submitLabel={t('upi.submitUtr')}
      onSubmit={({ utr }) => submitUtr({ orderId, utr }).unwrap().then(onDone)}
    >
      <RejectedUtrNotice order={order} />
      {isAwaitingPayment(order) && <UpiOptionsCard order={order} />}
      <Card>
        <AppText variant="subheading">{t('upi.utrStep')}</AppText>
        <FormTextField
          control={form.control}
          name="utr"
          label={t('upi.utrLabel')}
          hint={t('upi.utrHint')}
          inputMode="numeric"
          autoComplete="off"
          maxLength={20}
        />
      </Card>
      {isAwaitingPayment(order) && <SwitchToCashButton orderId={orderId} onSwitched={onDone} />}
    </FormPage>
  );
};

/** Pays an order by UPI and takes its UTR. The order stays unpaid until an operator matches that. */
export const UpiPaymentPage = ({
  navigation,
  route: {
    params: { orderId },
  },
}) => {
  const { t } = useTranslation('orders');
  const query = useWatchOrderQuery(orderId);
  const order = query.currentData;
  const openOrder = () => navigation.popTo(ORDER_ROUTES.ORDER, { orderId });

  if (order && canSubmitUtr(order)) return <UtrForm order={order} onDone={openOrder} />;
  return (
    <Page title={t('upi.title')}>
      <QueryView query={query} skeleton={<Skeleton count={2} leading="none" hasFooter />}>
        {() => (
          <EmptyState
            pictogram="parcel"
            title={t('upi.closedTitle')}
            message={t('upi.closedMessage')}
            actionLabel={t('confirmation.viewOrder')}
            onAction={openOrder}
          />
        )}
      </QueryView>
    </Page>
  );
};
