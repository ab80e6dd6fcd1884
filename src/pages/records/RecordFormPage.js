import { useTranslation } from 'react-i18next';

import { FormSkeleton } from '../../widgets/form/FormSkeleton.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { AddRecordForm } from './AddRecordForm.js';
import { EditRecordForm } from './EditRecordForm.js';
import { useOwnRecord } from './useOwnRecord.js';

export const RecordFormPage = ({ route: { params } }) => {
  const { t } = useTranslation('records');
  const query = useOwnRecord(params?.recordId);

  if (!params?.recordId) return <AddRecordForm {...params} />;
  if (query.currentData) return <EditRecordForm record={query.currentData} />;
  return (
    <Page title={t('form.editTitle')}>
      <QueryView query={query} skeleton={<FormSkeleton />} />
    </Page>
  );
};
