import { formatPaise } from '@kushal/domain/common/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText.js';

/** The price of `product`, then its struck MRP and discount. `variant` sizes the price. */
export const ProductPrice = ({
  product: { pricePaise, mrpPaise, discountPct },
  variant = 'emphasis',
}) => {
  const { t } = useTranslation('catalogue');
  const mrp = formatPaise(mrpPaise);

  return (
    <View style={styles.row}>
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
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    flexShrink: 1,
    columnGap: 6,
  },
  mrp: { textDecorationLine: 'line-through' },
});
