import { useTranslation } from 'react-i18next';

import { ProductForm } from './ProductForm.js';
import { useGetInventoryProductQuery } from '../../database/inventory/inventoryApi.js';
import { FormSkeleton } from '../../widgets/form/FormSkeleton.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';

/** Adds a product, or edits the product `productId`. */
export const ProductEditorPage = ({ route }) => {
  const { productId } = route.params ?? {};
  const { t } = useTranslation('inventory');
  const query = useGetInventoryProductQuery(productId, { skip: !productId });

  if (!productId || query.currentData) return <ProductForm product={query.currentData} />;
  return (
    <Page title={t('product.editTitle')}>
      <QueryView query={query} skeleton={<FormSkeleton />} />
    </Page>
  );
};
