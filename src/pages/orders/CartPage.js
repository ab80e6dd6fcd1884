import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useReplicaQuery } from '../../hooks/useReplicaQuery.js';
import { navigateToTab } from '../../routes/app.js';
import { CATALOGUE_ROUTES } from '../../routes/catalogue.js';
import { ORDER_ROUTES } from '../../routes/orders.js';
import {
  selectCartBill,
  selectCartLineCount,
  selectCartLines,
  selectCartPricedAt,
  selectCheckoutBlocker,
  selectHasUnknownProducts,
} from '../../selectors/cart.js';
import { selectIsDisconnected } from '../../selectors/runtime.js';
import { selectUserId } from '../../selectors/session.js';
import { Card } from '../../widgets/Card.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { ErrorNotice } from '../../widgets/ErrorNotice.js';
import { ErrorState } from '../../widgets/ErrorState.js';
import { LastUpdated } from '../../widgets/LastUpdated.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { BillCard } from './BillCard.js';
import { CartLineRow } from './cart/CartLineRow.js';
import { CartPrescriptionCard } from './cart/CartPrescriptionCard.js';
import { PlacedOrderNotice } from './cart/PlacedOrderNotice.js';
import { useCartRefresh } from './cart/useCartRefresh.js';
import { CheckoutActionRow } from './checkout/CheckoutActionRow.js';
import { CheckoutSteps } from './checkout/CheckoutSteps.js';

/** An account's cart counts as empty only after the server has answered once. */
const EmptyCart = () => {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);
  const query = useReplicaQuery('cartItems', []);

  const emptyState = (
    <EmptyState
      pictogram="cart"
      title={t('cart.emptyTitle')}
      message={t('cart.emptyMessage')}
      actionLabel={t('cart.findMedicines')}
      onAction={() => navigateToTab(navigation, CATALOGUE_ROUTES.MEDICINES)}
    />
  );
  return userId ? <QueryView query={query}>{() => emptyState}</QueryView> : emptyState;
};

const CartContent = ({ hasRefreshFailed }) => {
  const lines = useSelector(selectCartLines);
  const bill = useSelector(selectCartBill);
  const pricedAt = useSelector(selectCartPricedAt);
  const isStale = useSelector(selectIsDisconnected) || hasRefreshFailed;

  return (
    <>
      <PlacedOrderNotice />
      <Card isList>
        {lines.map(line => (
          <CartLineRow key={line.product.id} {...line} />
        ))}
      </Card>
      {isStale && pricedAt && <LastUpdated instant={pricedAt} />}
      <CartPrescriptionCard />
      <BillCard bill={bill} />
    </>
  );
};

/** `refusalReason` is the server's reason for the last attempt at an order, if it was refused. */
const CartFooter = ({ refusalReason }) => {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const blocker = useSelector(selectCheckoutBlocker);
  const [isCheckoutRequested, setIsCheckoutRequested] = useState(false);

  // A refusal about stock or a prescription is shown only until the patient has fixed it.
  const unresolvedRefusal = refusalReason === 'total_changed' || blocker ? refusalReason : null;
  const reason = isCheckoutRequested && blocker ? blocker : unresolvedRefusal;

  const startCheckout = () => {
    setIsCheckoutRequested(true);
    navigation.setParams({ refusalReason: undefined });
    if (!blocker) navigation.navigate(ORDER_ROUTES.CHECKOUT_ADDRESS);
  };

  return (
    <>
      <ErrorNotice error={reason && { reason }} />
      <CheckoutActionRow label={t('cart.checkout')} onPress={startCheckout} />
    </>
  );
};

/** The first checkout step. It opens from the device's copy, then refreshes prices and stock. */
export const CartPage = ({ route }) => {
  const { t } = useTranslation('orders');
  const lineCount = useSelector(selectCartLineCount);
  const hasUnknownProducts = useSelector(selectHasUnknownProducts);
  const { error, refresh } = useCartRefresh();
  const title = t('cart.title');

  if (lineCount === 0) {
    return (
      <Page title={title}>
        <EmptyCart />
      </Page>
    );
  }

  if (hasUnknownProducts) {
    return (
      <Page title={title}>
        {error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton count={3} />}
      </Page>
    );
  }

  return (
    <Page
      title={title}
      offlineMessage={t('cart.offline')}
      toolbar={<CheckoutSteps stepName="cart" />}
      footer={<CartFooter refusalReason={route.params?.refusalReason} />}
    >
      <CartContent hasRefreshFailed={Boolean(error)} />
    </Page>
  );
};
