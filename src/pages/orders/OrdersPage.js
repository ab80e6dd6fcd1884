import { useTranslation } from 'react-i18next';

import { ordersApi } from '../../database/orders/ordersApi.js';
import { usePagedLiveQuery } from '../../hooks/usePagedLiveQuery.js';
import { navigateToTab } from '../../routes/app.js';
import { CATALOGUE_ROUTES } from '../../routes/catalogue.js';
import { CartButton } from '../../widgets/CartButton.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { OrderCard } from './OrderCard.js';

const renderOrder = ({ item }) => <OrderCard order={item} />;

export const OrdersPage = ({ navigation }) => {
  const { t } = useTranslation('orders');
  const query = usePagedLiveQuery(ordersApi.endpoints.watchOrders);

  return (
    <Page title={t('list.title')} actions={<CartButton />} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={renderOrder}
        skeleton={<Skeleton hasFooter />}
        emptyState={
          <EmptyState
            pictogram="parcel"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            actionLabel={t('cart.findMedicines')}
            onAction={() => navigateToTab(navigation, CATALOGUE_ROUTES.MEDICINES)}
          />
        }
      />
    </Page>
  );
};
