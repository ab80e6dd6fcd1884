import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../widgets/Icon.js';
import { DOSE_STATUS_STYLES } from './doseStatuses.js';

export const DoseStatusIcon = ({ status }) => {
  const { t } = useTranslation('reminders');
  const { icon, color } = DOSE_STATUS_STYLES[status];

  return (
    <View role="img" aria-label={t(`statuses.${status}`)}>
      <Icon name={icon} color={color} size={28} />
    </View>
  );
};
