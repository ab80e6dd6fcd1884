import { isOrderable } from '@kushal/domain/catalogue/isOrderable.js';
import { useTranslation } from 'react-i18next';

import { useGetProductQuery } from '../../database/catalogue/productsApi.js';
import { CATALOGUE_ROUTES } from '../../routes/catalogue.js';
import { CartButton } from '../../widgets/CartButton.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Notice } from '../../widgets/Notice.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { ProductActions } from './ProductActions.js';
import { ProductSummary } from './ProductSummary.js';
import { SimilarProducts } from './SimilarProducts.js';

export const ProductPage = ({ navigation, route }) => {
  const { t } = useTranslation('catalogue');
  const query = useGetProductQuery(route.params.productId);

  if (query.currentData === null) {
    return (
      <Page actions={<CartButton />}>
        <EmptyState
          pictogram="search"
          title={t('product.discontinuedTitle')}
          message={t('product.discontinuedMessage')}
          actionLabel={t('search.placeholder')}
          onAction={() => navigation.replace(CATALOGUE_ROUTES.SEARCH)}
        />
      </Page>
    );
  }

  return (
    <Page
      actions={<CartButton />}
      footer={query.currentData && <ProductActions product={query.currentData} />}
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton count={1} hasFooter />
            <Skeleton count={2} />
          </>
        }
      >
        {product => (
          <>
            <ProductSummary product={product} />
            {isOrderable(product) ? (
              <SimilarProducts product={product} />
            ) : (
              <Notice tone="warning" message={t('product.notSoldMessage')} />
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
};
