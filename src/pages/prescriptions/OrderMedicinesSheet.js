import { planOrder } from '@kushal/domain/prescriptions/planOrder.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { fillCartFromPrescription } from '../../actions/prescriptions.js';
import { useGetProductsQuery } from '../../database/catalogue/productsApi.js';
import { CATALOGUE_ROUTES } from '../../routes/catalogue.js';
import { ORDER_ROUTES } from '../../routes/orders.js';
import { AppText } from '../../widgets/AppText.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { QueryView } from '../../widgets/QueryView.js';
import { OrderLine } from './OrderLine.js';

/** Shows, while it is mounted, what the prescription in `record` would put into the cart. */
export const OrderMedicinesSheet = ({ record, onClose }) => {
  const { t } = useTranslation('prescriptions');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { items } = record.prescription;
  const productIds = [...new Set(items.map(item => item.productId).filter(Boolean))];
  const query = useGetProductsQuery(productIds, { refetchOnMountOrArgChange: true });
  const lines = query.currentData ? planOrder(items, query.currentData) : [];
  const orderableCount = lines.filter(line => line.quantity > 0).length;

  const closeAndNavigate = (routeName, params) => {
    onClose();
    navigation.navigate(routeName, params);
  };

  const fillCart = async () => {
    await dispatch(fillCartFromPrescription(record.id, lines));
    closeAndNavigate(ORDER_ROUTES.CART);
  };

  return (
    <BottomSheet
      isVisible
      title={t('order.title')}
      footer={
        orderableCount > 0 ? (
          <Button
            label={t('order.addToCart', { count: orderableCount })}
            isLoading={query.isFetching}
            onPress={fillCart}
          />
        ) : null
      }
      onClose={onClose}
    >
      <QueryView query={query}>
        {() => (
          <>
            <AppText color="secondaryText">
              {t(orderableCount > 0 ? 'order.explanation' : 'order.nothingAvailable')}
            </AppText>
            <Card isList>
              {lines.map(line => (
                <OrderLine
                  key={line.key}
                  line={line}
                  onSearch={name => closeAndNavigate(CATALOGUE_ROUTES.SEARCH, { query: name })}
                />
              ))}
            </Card>
          </>
        )}
      </QueryView>
    </BottomSheet>
  );
};
