import { useTranslation } from 'react-i18next';

import { useGetLabTestQuery } from '../../database/diagnostics/labTestsApi.js';
import { FormSkeleton } from '../../widgets/form/FormSkeleton.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { LabTestForm } from './LabTestForm.js';

export const LabTestFormPage = ({
  route: {
    params: { facilityId, testId },
  },
}) => {
  const { t } = useTranslation('diagnostics');
  const testQuery = useGetLabTestQuery(testId, { skip: !testId });
  const labTest = testId ? testQuery.currentData : { facilityId };

  if (labTest) return <LabTestForm labTest={labTest} />;
  return (
    <Page title={t('admin.editTest')}>
      <QueryView query={testQuery} skeleton={<FormSkeleton fieldCount={3} />} />
    </Page>
  );
};
