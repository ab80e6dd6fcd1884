import { useTranslation } from 'react-i18next';

import { useGetRecordQuery } from '../../database/records/recordsApi.js';
import { REMINDER_ROUTES } from '../../routes/reminders.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { PrescriptionCourses } from './PrescriptionCourses.js';

export const PrescriptionRemindersPage = ({ navigation, route }) => {
  const { t } = useTranslation('reminders');
  const recordQuery = useGetRecordQuery(route.params.recordId);
  if (recordQuery.currentData?.prescription)
    return <PrescriptionCourses record={recordQuery.currentData} />;

  return (
    <Page title={t('prescription.title')}>
      <QueryView query={recordQuery}>
        {({ profileId }) => (
          <EmptyState
            pictogram="record"
            title={t('prescription.unreadable')}
            actionLabel={t('add')}
            onAction={() => navigation.replace(REMINDER_ROUTES.REMINDER_FORM, { profileId })}
          />
        )}
      </QueryView>
    </Page>
  );
};
