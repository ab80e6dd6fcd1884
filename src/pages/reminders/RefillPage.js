import { getLineProblem } from '@kushal/domain/orders/getLineProblem.js';
import { calculateRefillQuantity } from '@kushal/domain/reminders/supply.js';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { setCartQuantity } from '../../actions/cart.js';
import { useGetProductQuery } from '../../database/catalogue/productsApi.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useToast } from '../../hooks/useToast.js';
import { CATALOGUE_ROUTES } from '../../routes/catalogue.js';
import { ORDER_ROUTES } from '../../routes/orders.js';
import { selectCartQuantity } from '../../selectors/cart.js';
import { selectRemindersById } from '../../selectors/reminders.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { ErrorState } from '../../widgets/ErrorState.js';
import { Page } from '../../widgets/Page.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { MissingReminderPage } from './MissingReminderPage.js';

/**
 * Puts a month of a reminder's product in the cart and opens the cart, or opens the search for a
 * medicine typed as free text. It stays only when the product cannot be loaded or ordered.
 */
export const RefillPage = ({ navigation, route }) => {
  const { t } = useTranslation('reminders');
  const dispatch = useDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const reminder = useSelector(selectRemindersById)[route.params.reminderId];
  const productId = reminder?.productId;
  const cartQuantity = useSelector(state => selectCartQuantity(state, productId));
  const {
    currentData: product,
    error,
    isFetching,
    refetch,
  } = useGetProductQuery(productId, { skip: !productId });

  const isFreeText = productId === null;
  const isAvailable = Boolean(product) && !getLineProblem(product, 1);
  const openSearch = () => navigation.replace(CATALOGUE_ROUTES.SEARCH, { query: reminder.label });

  const openNextPage = useEffectEvent(() => {
    if (isFreeText) {
      openSearch();
      return;
    }
    const packSize = ['tablet', 'capsule'].includes(product.packUnit) ? product.packSize : null;
    const packCount = Math.min(
      calculateRefillQuantity(reminder, packSize, Date.now()),
      product.stock
    );
    dispatch(setCartQuantity({ product, quantity: Math.max(packCount, cartQuantity) })).catch(
      cartError => showToast({ message: getErrorMessage(cartError) })
    );
    navigation.replace(ORDER_ROUTES.CART);
  });

  useEffect(() => {
    if (isFreeText || isAvailable) openNextPage();
  }, [isFreeText, isAvailable]);

  if (!reminder) return <MissingReminderPage />;

  const renderContent = () => {
    if (isFreeText || isAvailable || isFetching) return <Skeleton count={2} hasFooter />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        pictogram="parcel"
        title={t('refill.unavailable', { label: reminder.label })}
        message={t('refill.unavailableMessage')}
        actionLabel={t('refill.search')}
        onAction={openSearch}
      />
    );
  };

  return <Page title={t('refill.title')}>{renderContent()}</Page>;
};
