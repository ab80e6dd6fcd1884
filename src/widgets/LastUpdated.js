import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters.js';
import { AppText } from './AppText.js';

export const LastUpdated = ({ instant }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return (
    <AppText variant="caption" color="secondaryText" align="center">
      {t('lastUpdated', { time: formatDateTime(instant) })}
    </AppText>
  );
};
