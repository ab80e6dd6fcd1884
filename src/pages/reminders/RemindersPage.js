import { listCurrentDoses } from '@kushal/domain/reminders/history.js';
import { getLocalDate } from '@kushal/domain/reminders/localTime.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { namePrivacyChanged } from '../../reducers/reminders.js';
import { REMINDER_ROUTES } from '../../routes/reminders.js';
import { selectProfiles } from '../../selectors/account.js';
import { selectHidesMedicineNames } from '../../selectors/reminders.js';
import { Card } from '../../widgets/Card.js';
import { IconButton } from '../../widgets/IconButton.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Page } from '../../widgets/Page.js';
import { ProfileChips } from '../../widgets/ProfileChips.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { SwitchRow } from '../../widgets/SwitchRow.js';
import { DoseGroups } from './DoseGroups.js';
import { PermissionSheet } from './PermissionSheet.js';
import { RefillNotice } from './RefillNotice.js';
import { ReminderRow } from './ReminderRow.js';
import { RemindersPlaceholder } from './RemindersPlaceholder.js';
import { RestrictionNotice } from './RestrictionNotice.js';
import { TodaySummary } from './TodaySummary.js';
import { useReminders } from './useReminders.js';

export const RemindersPage = ({ navigation, route }) => {
  const { t } = useTranslation('reminders');
  const dispatch = useDispatch();
  const profileId = route.params?.profileId ?? null;
  const hasFamily = useSelector(selectProfiles).length > 1;
  const hidesMedicineNames = useSelector(selectHidesMedicineNames);
  const { reminders, doseLogs, now } = useReminders(profileId);
  const doses = listCurrentDoses({ reminders, doseLogs, now });
  const today = getLocalDate(now);

  const addReminder = () => navigation.navigate(REMINDER_ROUTES.REMINDER_FORM, { profileId });

  return (
    <Page
      title={t('title')}
      offlineMessage={t('offline')}
      actions={<IconButton icon="plus" color="primary" label={t('add')} onPress={addReminder} />}
    >
      {hasFamily && (
        <ProfileChips
          hasEveryone
          canAdd={false}
          selectedId={profileId}
          onSelect={id => navigation.setParams({ profileId: id })}
        />
      )}
      {reminders.length === 0 ? (
        <RemindersPlaceholder
          title={t('empty.title')}
          message={t('empty.message')}
          actionLabel={t('add')}
          actionIcon="plus"
          onAction={addReminder}
        />
      ) : (
        <>
          <RestrictionNotice />
          <TodaySummary doses={doses.filter(({ date }) => date === today)} />
          <DoseGroups doses={doses} date={today} now={now} />
          {reminders.map(reminder => (
            <RefillNotice key={reminder.id} reminder={reminder} doseLogs={doseLogs} now={now} />
          ))}
          <SectionHeader
            title={t('allMedicines')}
            actionLabel={t('actions.add')}
            onAction={addReminder}
          />
          <Card isList>
            {reminders.map(reminder => (
              <ReminderRow key={reminder.id} reminder={reminder} today={today} />
            ))}
          </Card>
          <Card isList>
            <ListRow
              icon="calendar-check-outline"
              title={t('adherence.title')}
              subtitle={t('adherence.subtitle')}
              onPress={() => navigation.navigate(REMINDER_ROUTES.ADHERENCE, { profileId })}
            />
            <SwitchRow
              icon="eye-off-outline"
              title={t('hideNames.title')}
              subtitle={t('hideNames.subtitle')}
              value={hidesMedicineNames}
              onChange={value => dispatch(namePrivacyChanged(value))}
            />
          </Card>
          <PermissionSheet />
        </>
      )}
    </Page>
  );
};
