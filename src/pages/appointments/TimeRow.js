import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { MODE_ICONS } from '../../widgets/doctors/modes.js';
import { ListRow } from '../../widgets/ListRow.js';

export const TimeRow = ({ appointment: { start, mode, durationMin }, ...props }) => {
  const { t } = useTranslation('doctors');
  const { formatDateTime } = useFormatters();

  return (
    <ListRow
      icon={MODE_ICONS[mode]}
      title={formatDateTime(start)}
      subtitle={joinDetails(t(`modes.${mode}`), t('minutes', { count: durationMin }))}
      {...props}
    />
  );
};
