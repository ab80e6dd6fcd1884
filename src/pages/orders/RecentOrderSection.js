import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ORDER_ROUTES } from '../../routes/orders.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { OrderCard } from './OrderCard.js';
import { useLastOrder } from './useLastOrder.js';

/** Home's card for the newest order. It renders nothing when there is none. */
export const RecentOrderSection = () => {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const order = useLastOrder();
  if (!order) return null;

  return (
    <>
      <SectionHeader
        title={t('list.recentTitle')}
        actionLabel={t('list.seeAll')}
        onAction={() => navigation.navigate(ORDER_ROUTES.ORDERS)}
      />
      <OrderCard order={order} />
    </>
  );
};
