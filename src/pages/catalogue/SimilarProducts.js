import { getSavingPercent } from '@kushal/domain/catalogue/unitPrices.js';
import { formatPaise } from '@kushal/domain/common/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { productsApi } from '../../database/catalogue/productsApi.js';
import { useIsTextLarge } from '../../hooks/useIsTextLarge.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { CATALOGUE_ROUTES } from '../../routes/catalogue.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { ErrorNotice } from '../../widgets/ErrorNotice.js';
import { ListRow } from '../../widgets/ListRow.js';
import { ProductPictogram } from '../../widgets/ProductPictogram.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { Tag } from '../../widgets/Tag.js';
import { formatPricePerUnit } from './formatPricePerUnit.js';
import { getStockStatus, isAvailable } from './stockStatus.js';

const SimilarProductRow = ({ product, alternative }) => {
  const { t } = useTranslation('catalogue');
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const percent = isAvailable(alternative) ? getSavingPercent(product, alternative) : null;

  return (
    <ListRow
      leading={!isTextLarge && <ProductPictogram product={alternative} size={40} />}
      title={alternative.name}
      subtitle={[alternative.packLabel, formatPricePerUnit(alternative, t)]
        .filter(Boolean)
        .join('\n')}
      trailing={
        <Column align="flex-end" style={styles.price}>
          <AppText variant="strong">{formatPaise(alternative.pricePaise)}</AppText>
          {percent && <Tag tone="success" label={t('similar.saving', { percent })} />}
          {!isAvailable(alternative) && (
            <Tag tone="neutral" label={t(`product.${getStockStatus(alternative)}`)} />
          )}
        </Column>
      }
      onPress={() => navigation.push(CATALOGUE_ROUTES.PRODUCT, { productId: alternative.id })}
    />
  );
};

const SimilarProductList = ({ product }) => {
  const { t } = useTranslation('catalogue');
  const query = usePagedQuery(
    productsApi.endpoints.listProductsByComposition,
    product.compositionKey
  );
  const alternatives = query.currentData?.filter(({ id }) => id !== product.id);
  const subtitle = t(alternatives?.length === 0 ? 'similar.none' : 'similar.advice');

  return (
    <>
      <SectionHeader title={t('similar.title')} subtitle={subtitle} />
      {!alternatives && !query.error && <Skeleton count={2} />}
      {alternatives?.length > 0 && (
        <Card isList>
          {alternatives.map(alternative => (
            <SimilarProductRow key={alternative.id} product={product} alternative={alternative} />
          ))}
        </Card>
      )}
      {query.hasNextPage && (
        <Button variant="text" label={t('similar.more')} onPress={() => query.fetchNextPage()} />
      )}
      <ErrorNotice error={query.error} onRetry={query.refetch} />
    </>
  );
};

/** The other products with the same `compositionKey`, cheapest first. No key means no suggestion. */
export const SimilarProducts = ({ product }) => {
  const { t } = useTranslation('catalogue');

  if (product.compositionKey) return <SimilarProductList product={product} />;
  return (
    product.category === 'medicine' && (
      <SectionHeader title={t('similar.title')} subtitle={t('similar.unconfirmed')} />
    )
  );
};

const styles = StyleSheet.create({
  price: { maxWidth: '40%' },
});
