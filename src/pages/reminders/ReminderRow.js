import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { describeDays, describeTimes } from '../../localization/describeReminder.js';
import { REMINDER_ROUTES } from '../../routes/reminders.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Tag } from '../../widgets/Tag.js';
import { MedicinePictogram } from './MedicinePictogram.js';
import { useFamilyName } from './useFamilyName.js';

export const ReminderRow = memo(({ reminder, today }) => {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const familyName = useFamilyName(reminder.profileId);
  const hasEnded = reminder.endDate !== null && reminder.endDate < today;

  return (
    <ListRow
      leading={<MedicinePictogram form={reminder.form} />}
      title={reminder.label}
      subtitle={joinDetails(describeTimes(reminder, t), describeDays(reminder, t), familyName)}
      trailing={
        hasEnded || !reminder.active ? (
          <Tag tone="neutral" label={t(hasEnded ? 'ended' : 'paused')} />
        ) : null
      }
      onPress={() => navigation.navigate(REMINDER_ROUTES.REMINDER, { reminderId: reminder.id })}
    />
  );
});
