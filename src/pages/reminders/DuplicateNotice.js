import { findRunningReminder } from '@kushal/domain/reminders/findRunningReminder.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeTimes } from '../../localization/describeReminder.js';
import { Notice } from '../../widgets/Notice.js';
import { useReminders } from './useReminders.js';

/** Warns while the form's medicine already has a reminder, other than `reminderId`, for its profile. */
export const DuplicateNotice = ({ control, reminderId }) => {
  const { t } = useTranslation('reminders');
  const { reminders, now } = useReminders();
  const [profileId, productId, label] = useWatch({
    control,
    name: ['profileId', 'productId', 'label'],
  });
  const otherReminders = reminders.filter(({ id }) => id !== reminderId);
  const duplicate = findRunningReminder(otherReminders, { profileId, productId, label }, now);
  if (!duplicate) return null;

  return (
    <Notice
      tone="warning"
      title={t('duplicate.title')}
      message={t('duplicate.message', { times: describeTimes(duplicate, t) })}
    />
  );
};
