import { formatPaise } from '@kushal/domain/common/money.js';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../widgets/ListRow.js';

export const FeeRow = ({ feePaise }) => {
  const { t } = useTranslation('appointments');
  return <ListRow icon="cash" title={formatPaise(feePaise)} subtitle={t('feeNote')} />;
};
