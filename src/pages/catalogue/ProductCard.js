import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { CATALOGUE_ROUTES } from '../../routes/catalogue.js';
import { COMPACT_CONTROL_HEIGHT, SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { CartQuantityControl } from '../../widgets/CartQuantityControl.js';
import { Column } from '../../widgets/Column.js';
import { ProductPictogram } from '../../widgets/ProductPictogram.js';
import { ProductPrice } from '../../widgets/ProductPrice.js';
import { Row } from '../../widgets/Row.js';
import { Tag } from '../../widgets/Tag.js';
import { Touchable } from '../../widgets/Touchable.js';
import { StockLabel } from './StockLabel.js';

/** Two searches return equal products as different objects. */
const haveEqualProducts = (previous, next) => shallowEqual(previous.product, next.product);

const ProductCard = memo(({ product }) => {
  const { t } = useTranslation('catalogue');
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate(CATALOGUE_ROUTES.PRODUCT, { productId: product.id })}
      >
        <Row gap="md" align="flex-start">
          <ProductPictogram product={product} size={60} />
          <Column fill>
            <Row>
              <AppText variant="strong">{product.name}</AppText>
              {product.rxRequired && <Tag label={t('product.rx')} />}
            </Row>
            {Boolean(product.composition) && (
              <AppText variant="caption" color="secondaryText" numberOfLines={2}>
                {product.composition}
              </AppText>
            )}
            <StockLabel product={product} prefix={product.packLabel} colorsOnlyShortage />
          </Column>
        </Row>
      </Touchable>
      <Row justify="space-between" style={styles.priceRow}>
        <ProductPrice product={product} />
        <CartQuantityControl product={product} />
      </Row>
    </Card>
  );
}, haveEqualProducts);

/** A stable `renderItem` for a list of products. */
export const renderProductCard = ({ item }) => <ProductCard product={item} />;

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  priceRow: { minHeight: COMPACT_CONTROL_HEIGHT },
});
