import { calculateUnitPrice, formatPaise } from '@kushal/domain/common/money.js';
import { calculateLineTotal } from '@kushal/domain/orders/pricing.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { removeCartLine } from '../../../actions/cart.js';
import { SPACING } from '../../../styles/tokens.js';
import { AppText } from '../../../widgets/AppText.js';
import { Button } from '../../../widgets/Button.js';
import { CartQuantityControl } from '../../../widgets/CartQuantityControl.js';
import { Column } from '../../../widgets/Column.js';
import { ProductPictogram } from '../../../widgets/ProductPictogram.js';
import { Row } from '../../../widgets/Row.js';
import { Tag } from '../../../widgets/Tag.js';

const PriceChange = ({ product, previousUnitPrice }) => {
  const { t } = useTranslation('orders');
  const prices = {
    before: formatPaise(previousUnitPrice),
    after: formatPaise(calculateUnitPrice(product)),
  };

  return (
    <AppText variant="caption" color="warning">
      {t('cart.priceChanged', prices)}
    </AppText>
  );
};

export const CartLineRow = memo(({ product, qty, problem, previousUnitPrice }) => {
  const { t } = useTranslation('orders');
  const dispatch = useDispatch();
  const name = product.name || t('cart.unknownProduct');
  const isSold = problem !== 'unavailable' && problem !== 'out_of_stock';

  return (
    <Column gap="xs" style={styles.line}>
      <Row gap="md">
        <ProductPictogram product={product} size={44} />
        <Row wrap justify="flex-end" style={styles.details}>
          <Column style={styles.description}>
            <AppText variant="strong">{name}</AppText>
            <Row gap="xs" wrap>
              <AppText variant="strong">
                {formatPaise(calculateLineTotal({ ...product, qty }))}
              </AppText>
              {product.discountPct > 0 && (
                <AppText variant="caption" color="secondaryText" style={styles.mrp}>
                  {formatPaise(product.mrpPaise * qty)}
                </AppText>
              )}
              {product.rxRequired && <Tag label={t('rx')} />}
            </Row>
          </Column>
          {isSold ? (
            <CartQuantityControl product={product} />
          ) : (
            <Button
              isCompact
              variant="outlined"
              tone="error"
              label={t('actions.remove')}
              aria-label={t('cart.removeLabel', { name })}
              onPress={() => dispatch(removeCartLine(product.id))}
            />
          )}
        </Row>
      </Row>
      {problem && (
        <AppText role="alert" variant="captionStrong" color="error">
          {t(`cart.problems.${problem}`, { stock: product.stock })}
        </AppText>
      )}
      {previousUnitPrice !== null && (
        <PriceChange product={product} previousUnitPrice={previousUnitPrice} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  line: { paddingVertical: SPACING.md },
  details: { flex: 1 },
  // A long name or large text moves the control to a line of its own.
  description: { flexGrow: 1, flexShrink: 1 },
  mrp: { textDecorationLine: 'line-through' },
});
