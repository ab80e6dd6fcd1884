import { useTranslation } from 'react-i18next';

import { productsApi } from '../../database/catalogue/productsApi.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { CATALOGUE_ROUTES } from '../../routes/catalogue.js';
import { ORDER_ROUTES } from '../../routes/orders.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { CartButton } from '../../widgets/CartButton.js';
import { ErrorNotice } from '../../widgets/ErrorNotice.js';
import { Icon } from '../../widgets/Icon.js';
import { inputStyles } from '../../widgets/InputBox.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Notice } from '../../widgets/Notice.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Pictogram } from '../../widgets/Pictogram.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { Touchable } from '../../widgets/Touchable.js';
import { CategoryTiles } from './CategoryTiles.js';
import { renderProductCard } from './ProductCard.js';
import { useCartFooter } from './useCartFooter.js';

export const MedicinesPage = ({ navigation }) => {
  const { t } = useTranslation('catalogue');
  const offers = usePagedQuery(productsApi.endpoints.listOffers);
  const footer = useCartFooter();
  const openSearch = params => navigation.navigate(CATALOGUE_ROUTES.SEARCH, params);

  return (
    <Page
      title={t('tabs.Medicines')}
      actions={<CartButton />}
      toolbar={
        <Touchable
          aria-label={t('search.placeholder')}
          onPress={() => openSearch()}
          style={inputStyles.box}
        >
          <Icon name="magnify" color="primary" />
          <AppText color="secondaryText">{t('search.placeholder')}</AppText>
        </Touchable>
      }
      footer={footer}
      isScrollable={false}
    >
      <PagedList
        query={offers}
        renderItem={renderProductCard}
        header={
          <>
            <CategoryTiles onSelect={category => openSearch({ category })} />
            <Card isList>
              <ListRow
                leading={<Pictogram name="parcel" size={40} />}
                title={t('medicines.orders')}
                subtitle={t('medicines.ordersHint')}
                onPress={() => navigation.navigate(ORDER_ROUTES.ORDERS)}
              />
            </Card>
            <SectionHeader title={t('medicines.offers')} subtitle={t('medicines.offersHint')} />
          </>
        }
        skeleton={<Skeleton count={2} hasFooter />}
        errorState={<ErrorNotice error={offers.error} onRetry={offers.refetch} />}
        emptyState={<Notice icon="tag-outline" message={t('medicines.noOffers')} />}
      />
    </Page>
  );
};
