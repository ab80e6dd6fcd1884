import { buildSelfProfileId } from '@kushal/domain/account/profiles.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGetProductQuery } from '../../database/catalogue/productsApi.js';
import { selectUserId } from '../../selectors/session.js';
import { FormSkeleton } from '../../widgets/form/FormSkeleton.js';
import { Page } from '../../widgets/Page.js';
import { MissingReminderPage } from './MissingReminderPage.js';
import { ReminderForm } from './ReminderForm.js';
import { getNewValues, getStoredValues } from './reminderFormValues.js';
import { useReminders } from './useReminders.js';

export const ReminderFormPage = ({ route }) => {
  const { t } = useTranslation('reminders');
  const { reminderId, productId, profileId } = route.params ?? {};
  const selfProfileId = buildSelfProfileId(useSelector(selectUserId));
  const { reminders, doseLogs, now } = useReminders();
  // When the product cannot be loaded, the form still opens and takes a typed name.
  const { currentData: product, isLoading } = useGetProductQuery(productId, {
    skip: !productId,
  });

  if (reminderId) {
    const reminder = reminders.find(({ id }) => id === reminderId);
    if (!reminder) return <MissingReminderPage />;
    return (
      <ReminderForm
        reminderId={reminderId}
        defaultValues={getStoredValues({ reminder, doseLogs, now })}
      />
    );
  }
  if (isLoading) {
    return (
      <Page title={t('form.newTitle')}>
        <FormSkeleton />
      </Page>
    );
  }
  return (
    <ReminderForm
      defaultValues={getNewValues({ profileId: profileId ?? selfProfileId, product, now }, t)}
    />
  );
};
