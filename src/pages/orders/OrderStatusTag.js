import { useTranslation } from 'react-i18next';

import { Tag } from '../../widgets/Tag.js';
import { STATUS_STYLES } from './describeOrder.js';

export const OrderStatusTag = ({ status }) => {
  const { t } = useTranslation('orders');

  return <Tag label={t(`statuses.${status}`)} tone={STATUS_STYLES[status].tone} />;
};
