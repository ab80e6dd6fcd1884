import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { deleteReminder } from '../../actions/reminders.js';
import { REMINDER_ROUTES } from '../../routes/reminders.js';
import { Button } from '../../widgets/Button.js';
import { ConfirmSheet } from '../../widgets/ConfirmSheet.js';
import { IconButton } from '../../widgets/IconButton.js';
import { Page } from '../../widgets/Page.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { AdherenceHistory } from './AdherenceHistory.js';
import { MissingReminderPage } from './MissingReminderPage.js';
import { RefillNotice } from './RefillNotice.js';
import { ReminderDetails } from './ReminderDetails.js';
import { useReminders } from './useReminders.js';

export const ReminderPage = ({ navigation, route }) => {
  const { t } = useTranslation('reminders');
  const dispatch = useDispatch();
  const { reminderId } = route.params;
  const { reminders, doseLogs, now } = useReminders();
  const [isDeleting, setIsDeleting] = useState(false);
  const matches = useMemo(
    () => reminders.filter(({ id }) => id === reminderId),
    [reminders, reminderId]
  );
  const [reminder] = matches;
  if (!reminder) return <MissingReminderPage />;

  const deleteAndClose = () => {
    navigation.goBack();
    return dispatch(deleteReminder(reminderId));
  };

  return (
    <Page
      title={t('detail.title')}
      offlineMessage={t('offline')}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t('delete.action')}
          onPress={() => setIsDeleting(true)}
        />
      }
      footer={
        <Button
          icon="pencil-outline"
          label={t('form.editTitle')}
          onPress={() => navigation.navigate(REMINDER_ROUTES.REMINDER_FORM, { reminderId })}
        />
      }
    >
      <ReminderDetails reminder={reminder} doseLogs={doseLogs} now={now} />
      <RefillNotice reminder={reminder} doseLogs={doseLogs} now={now} />
      <SectionHeader title={t('adherence.title')} />
      <AdherenceHistory reminders={matches} doseLogs={doseLogs} now={now} />
      <ConfirmSheet
        isVisible={isDeleting}
        title={t('delete.title', { label: reminder.label })}
        message={t('delete.message')}
        confirmLabel={t('actions.delete')}
        onConfirm={deleteAndClose}
        onClose={() => setIsDeleting(false)}
      />
    </Page>
  );
};
