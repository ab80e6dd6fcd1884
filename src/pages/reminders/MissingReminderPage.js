import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { REMINDER_ROUTES } from '../../routes/reminders.js';
import { Page } from '../../widgets/Page.js';
import { RemindersPlaceholder } from './RemindersPlaceholder.js';

/** Stands in for a page whose reminder was deleted, for example on another phone. */
export const MissingReminderPage = () => {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();

  return (
    <Page title={t('detail.title')}>
      <RemindersPlaceholder
        title={t('missing')}
        actionLabel={t('seeReminders')}
        onAction={() => navigation.popTo(REMINDER_ROUTES.REMINDERS)}
      />
    </Page>
  );
};
