import { LOW_STOCK_THRESHOLD } from '@kushal/domain/catalogue/limits.js';
import { useTranslation } from 'react-i18next';

import { Tag } from '../../widgets/Tag.js';

export const StockTag = ({ stock }) => {
  const { t } = useTranslation('inventory');

  if (stock === 0) return <Tag tone="error" label={t('stock.none')} />;
  if (stock <= LOW_STOCK_THRESHOLD) return <Tag tone="warning" label={t('stock.low', { stock })} />;
  return <Tag tone="success" label={t('stock.count', { stock })} />;
};
