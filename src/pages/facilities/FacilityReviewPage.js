import { useTranslation } from 'react-i18next';

import { useWatchFacilityQuery } from '../../database/facilities/facilitiesApi.js';
import { DIAGNOSTIC_ROUTES } from '../../routes/diagnostics.js';
import { FACILITY_ROUTES } from '../../routes/facilities.js';
import { Card } from '../../widgets/Card.js';
import { DetailSkeleton } from '../../widgets/DetailSkeleton.js';
import { IconButton } from '../../widgets/IconButton.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Notice } from '../../widgets/Notice.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { FacilityDetails } from './FacilityDetails.js';
import { VerificationButtons } from './VerificationButtons.js';

export const FacilityReviewPage = ({
  navigation,
  route: {
    params: { facilityId },
  },
}) => {
  const { t } = useTranslation('facilities');
  const facilityQuery = useWatchFacilityQuery(facilityId);
  const facility = facilityQuery.currentData;

  return (
    <Page
      title={t('review.title')}
      actions={
        facility && (
          <IconButton
            icon="pencil-outline"
            label={t('actions.edit')}
            onPress={() => navigation.navigate(FACILITY_ROUTES.FACILITY_FORM, { facilityId })}
          />
        )
      }
      footer={facility && <VerificationButtons facility={facility} />}
    >
      <QueryView query={facilityQuery} skeleton={<DetailSkeleton />}>
        {() => (
          <FacilityDetails facility={facility}>
            {facility.verification === 'pending' && <Notice message={t('review.checklist')} />}
            {facility.type === 'lab' && (
              <Card isList>
                <ListRow
                  icon="flask-outline"
                  title={t('detail.testsAndPrices')}
                  onPress={() =>
                    navigation.navigate(DIAGNOSTIC_ROUTES.LAB_PRICE_LIST, { facilityId })
                  }
                />
              </Card>
            )}
          </FacilityDetails>
        )}
      </QueryView>
    </Page>
  );
};
