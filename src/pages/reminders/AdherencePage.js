import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { REMINDER_ROUTES } from '../../routes/reminders.js';
import { selectProfiles } from '../../selectors/account.js';
import { Page } from '../../widgets/Page.js';
import { ProfileChips } from '../../widgets/ProfileChips.js';
import { AdherenceHistory } from './AdherenceHistory.js';
import { RemindersPlaceholder } from './RemindersPlaceholder.js';
import { useReminders } from './useReminders.js';

export const AdherencePage = ({ navigation, route }) => {
  const { t } = useTranslation('reminders');
  const profileId = route.params?.profileId ?? null;
  const hasFamily = useSelector(selectProfiles).length > 1;
  const { reminders, doseLogs, now } = useReminders(profileId);

  return (
    <Page title={t('adherence.title')} offlineMessage={t('offline')}>
      {hasFamily && (
        <ProfileChips
          hasEveryone
          canAdd={false}
          selectedId={profileId}
          onSelect={id => navigation.setParams({ profileId: id })}
        />
      )}
      {reminders.length > 0 ? (
        <AdherenceHistory reminders={reminders} doseLogs={doseLogs} now={now} />
      ) : (
        <RemindersPlaceholder
          title={t('empty.title')}
          message={t('adherence.empty')}
          actionLabel={t('add')}
          actionIcon="plus"
          onAction={() => navigation.navigate(REMINDER_ROUTES.REMINDER_FORM, { profileId })}
        />
      )}
    </Page>
  );
};
