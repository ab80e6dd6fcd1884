import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGetLabTestQuery } from '../../database/diagnostics/labTestsApi.js';
import { selectFacilitiesById } from '../../selectors/facilities.js';
import { FormSkeleton } from '../../widgets/form/FormSkeleton.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { LabVisitForm } from './LabVisitForm.js';

export const LabVisitPage = ({
  route: {
    params: { testId },
  },
}) => {
  const { t } = useTranslation('diagnostics');
  const testQuery = useGetLabTestQuery(testId);
  const labTest = testQuery.currentData;
  const lab = useSelector(state => selectFacilitiesById(state)[labTest?.facilityId]);

  if (labTest) return <LabVisitForm labTest={labTest} lab={lab} />;

  // The rules deny a test that was switched off, which to a patient means that it is gone.
  const isTestInactive = testQuery.error?.reason === 'permission_denied';
  return (
    <Page title={t('visit.request')}>
      <QueryView
        query={isTestInactive ? { ...testQuery, error: { reason: 'test_unavailable' } } : testQuery}
        skeleton={<FormSkeleton />}
      />
    </Page>
  );
};
