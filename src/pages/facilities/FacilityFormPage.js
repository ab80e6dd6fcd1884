import { useTranslation } from 'react-i18next';

import { useWatchFacilityQuery } from '../../database/facilities/facilitiesApi.js';
import { FormSkeleton } from '../../widgets/form/FormSkeleton.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { FacilityForm } from './FacilityForm.js';

export const FacilityFormPage = ({ route: { params: { facilityId, type } = {} } }) => {
  const { t } = useTranslation('facilities');
  const facilityQuery = useWatchFacilityQuery(facilityId, { skip: !facilityId });
  const facility = facilityId ? facilityQuery.currentData : { type };

  if (facility) return <FacilityForm facility={facility} />;
  return (
    <Page title={t('form.editTitle')}>
      <QueryView query={facilityQuery} skeleton={<FormSkeleton />} />
    </Page>
  );
};
