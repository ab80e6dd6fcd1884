import { WEEKDAYS_FROM_MONDAY } from '@kushal/domain/common/time.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { MODE_ICONS } from '../../widgets/doctors/modes.js';
import { ListRow } from '../../widgets/ListRow.js';

/** A weekly group of sessions, or an extra session on one date. It opens the session's form. */
export const SessionRow = ({ session }) => {
  const { t } = useTranslation('doctors');
  const navigation = useNavigation();
  const { formatClockTime, formatDay, formatWeekday } = useFormatters();
  const { weekdays, date, startTime, endTime, durationMin, mode, emergency } = session;

  const formatDays = () => {
    if (date) return formatDay(date);
    if (weekdays.length === WEEKDAYS_FROM_MONDAY.length) return t('slots.everyDay');
    return WEEKDAYS_FROM_MONDAY.filter(day => weekdays.includes(day))
      .map(formatWeekday)
      .join(', ');
  };

  return (
    <ListRow
      icon={emergency ? 'alarm-light-outline' : MODE_ICONS[mode]}
      overline={formatDays()}
      title={`${formatClockTime(startTime)} – ${formatClockTime(endTime)}`}
      subtitle={joinDetails(
        emergency && t('appointments:emergency.tag'),
        t(`modes.${mode}`),
        t('minutes', { count: durationMin })
      )}
      onPress={() =>
        navigation.navigate(DOCTOR_ROUTES.SESSION_FORM, { session, isExtra: Boolean(date) })
      }
    />
  );
};
