import { formatPaise } from '@kushal/domain/common/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText.js';
import { Row } from './Row.js';

/** The price of `product`, then its struck MRP and discount. `variant` sizes the price. */
export const ProductPrice = ({
  product: { pricePaise, mrpPaise, discountPct },
  variant = 'emphasis',
}) => {
  const { t } = useTranslation('catalogue');
  const mrp = formatPaise(mrpPaise);

  return (
    <Row wrap align="baseline" style={styles.row}>
      <AppText variant={variant}>{formatPaise(pricePaise)}</AppText>
      {discountPct > 0 && (
        <>
          <AppText
            variant="caption"
            color="secondaryText"
            aria-label={t('product.mrp', { mrp })}
            style={styles.mrp}
          >
            {mrp}
          </AppText>
          <AppText variant="captionStrong" color="success">
            {t('product.discount', { percent: discountPct })}
          </AppText>
        </>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { flexShrink: 1, columnGap: 6, rowGap: 0 },
  mrp: { textDecorationLine: 'line-through' },
});
