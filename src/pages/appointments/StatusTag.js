import { useTranslation } from 'react-i18next';

import { Tag } from '../../widgets/Tag.js';

export const STATUS_STYLES = {
  requested: { tone: 'warning', icon: 'clock-outline' },
  confirmed: { tone: 'success', icon: 'calendar-check-outline' },
  completed: { tone: 'info', icon: 'check-circle-outline' },
  declined: { tone: 'error', icon: 'calendar-remove-outline' },
  cancelled: { tone: 'error', icon: 'calendar-remove-outline' },
  no_show: { tone: 'warning', icon: 'account-question-outline' },
};

export const StatusTag = ({ status }) => {
  const { t } = useTranslation('appointments');
  return <Tag tone={STATUS_STYLES[status].tone} label={t(`statuses.${status}`)} />;
};
