import { useTranslation } from 'react-i18next';

import { AppText } from '../../widgets/AppText.js';
import { getStockStatus } from './stockStatus.js';

const COLORS_BY_STATUS = {
  notSold: 'error',
  outOfStock: 'error',
  lowStock: 'warning',
  inStock: 'success',
};

/** "`prefix` · In stock". With `colorsOnlyShortage`, only a shortage is coloured. */
export const StockLabel = ({ product, prefix, colorsOnlyShortage }) => {
  const { t } = useTranslation('catalogue');
  const status = getStockStatus(product);
  const label = t(`product.${status}`, { count: product.stock });

  return (
    <AppText variant="caption" color="secondaryText">
      {prefix ? `${prefix} · ` : null}
      {colorsOnlyShortage && status === 'inStock' ? (
        label
      ) : (
        <AppText variant="captionStrong" color={COLORS_BY_STATUS[status]}>
          {label}
        </AppText>
      )}
    </AppText>
  );
};
