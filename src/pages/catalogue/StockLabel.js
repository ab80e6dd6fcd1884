import { isOrderable } from '@kushal/domain/catalogue/isOrderable.js';
import { LOW_STOCK_THRESHOLD } from '@kushal/domain/catalogue/limits.js';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../widgets/AppText.js';

const COLORS_BY_STATUS = {
  notSold: 'error',
  outOfStock: 'error',
  lowStock: 'warning',
  inStock: 'success',
};

/** Returns notSold, outOfStock, lowStock or inStock. */
export const getStockStatus = product => {
  if (!isOrderable(product)) return 'notSold';
  if (product.stock === 0) return 'outOfStock';
  return product.stock <= LOW_STOCK_THRESHOLD ? 'lowStock' : 'inStock';
};

export const isAvailable = product => ['inStock', 'lowStock'].includes(getStockStatus(product));

/** "`prefix` · In stock". With `isQuiet`, only a shortage is coloured. */
export const StockLabel = ({ product, prefix, isQuiet }) => {
  const { t } = useTranslation('catalogue');
  const status = getStockStatus(product);
  const label = t(`product.${status}`, { count: product.stock });

  return (
    <AppText variant="caption" color="secondaryText">
      {prefix ? `${prefix} · ` : null}
      {isQuiet && status === 'inStock' ? (
        label
      ) : (
        <AppText variant="captionStrong" color={COLORS_BY_STATUS[status]}>
          {label}
        </AppText>
      )}
    </AppText>
  );
};
