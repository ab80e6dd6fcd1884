import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { facilitiesApi } from '../../database/facilities/facilitiesApi.js';
import { usePagedLiveQuery } from '../../hooks/usePagedLiveQuery.js';
import { FACILITY_ROUTES } from '../../routes/facilities.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { OperatorFacilityRow } from './OperatorFacilityRow.js';

const renderFacility = ({ item }) => (
  <OperatorFacilityRow
    facility={item}
    routeName={FACILITY_ROUTES.FACILITY_REVIEW}
    hasDecisionButtons
  />
);

/** The live queue of facilities that await verification, for a page that does not scroll. */
export const FacilityVerificationList = () => {
  const { t } = useTranslation('facilities');
  const navigation = useNavigation();
  const facilitiesQuery = usePagedLiveQuery(facilitiesApi.endpoints.watchPendingFacilities);

  return (
    <PagedList
      query={facilitiesQuery}
      renderItem={renderFacility}
      skeleton={<Skeleton hasFooter />}
      emptyState={
        <EmptyState
          pictogram="shield"
          title={t('review.emptyTitle')}
          message={t('review.emptyMessage')}
          actionLabel={t('admin.seeAll')}
          onAction={() => navigation.navigate(FACILITY_ROUTES.FACILITY_ADMIN)}
        />
      }
    />
  );
};
