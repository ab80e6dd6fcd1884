import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DIAGNOSTIC_ROUTES } from '../../routes/diagnostics.js';
import { selectFacilitiesById, selectFacilitiesUpdatedAt } from '../../selectors/facilities.js';
import { Card } from '../../widgets/Card.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { LastUpdated } from '../../widgets/LastUpdated.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Page } from '../../widgets/Page.js';
import { ContactButtons } from './ContactButtons.js';
import { FacilityDetails } from './FacilityDetails.js';

export const FacilityPage = ({
  navigation,
  route: {
    params: { facilityId },
  },
}) => {
  const { t } = useTranslation('facilities');
  const facility = useSelector(state => selectFacilitiesById(state)[facilityId]);
  const updatedAt = useSelector(selectFacilitiesUpdatedAt);

  if (!facility) {
    return (
      <Page>
        <EmptyState
          pictogram="hospital"
          title={t('detail.notListed')}
          actionLabel={t('detail.seeOthers')}
          onAction={navigation.goBack}
        />
      </Page>
    );
  }

  return (
    <Page
      title={t(`types.${facility.type}`)}
      offlineMessage={t('emergency.offline')}
      footer={<ContactButtons facility={facility} isEmphasized />}
    >
      <FacilityDetails facility={facility}>
        {facility.type === 'lab' && (
          <Card isList>
            <ListRow
              icon="flask-outline"
              title={t('detail.testsAndPrices')}
              onPress={() =>
                navigation.navigate(DIAGNOSTIC_ROUTES.LAB, { facilityId }, { pop: true })
              }
            />
          </Card>
        )}
      </FacilityDetails>
      {updatedAt && <LastUpdated instant={updatedAt} />}
    </Page>
  );
};
