import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { labTestsApi } from '../../database/diagnostics/labTestsApi.js';
import { useLinks } from '../../hooks/useLinks.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useWeekTime } from '../../hooks/useWeekTime.js';
import { FACILITY_ROUTES } from '../../routes/facilities.js';
import { selectNearbyFacilities } from '../../selectors/facilities.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { LabCard } from './LabCard.js';
import { TestOfferCard } from './TestOfferCard.js';

const renderTest = ({ item }) => <TestOfferCard labTest={item} title={item.name} />;

export const LabPage = ({
  navigation,
  route: {
    params: { facilityId },
  },
}) => {
  const { t } = useTranslation('diagnostics');
  const entry = useSelector(selectNearbyFacilities).find(
    ({ facility }) => facility.id === facilityId
  );
  const testsQuery = usePagedQuery(labTestsApi.endpoints.listLabTests, facilityId);
  const weekTime = useWeekTime();
  const { dialNumber } = useLinks();

  if (!entry) {
    return (
      <Page>
        <EmptyState
          pictogram="labFlask"
          title={t('facilities:detail.notListed')}
          actionLabel={t('facilities:detail.seeOthers')}
          onAction={navigation.goBack}
        />
      </Page>
    );
  }

  return (
    <Page title={t('facilities:detail.testsAndPrices')} isScrollable={false}>
      <PagedList
        query={testsQuery}
        renderItem={renderTest}
        header={<LabCard {...entry} weekTime={weekTime} routeName={FACILITY_ROUTES.FACILITY} />}
        skeleton={<Skeleton leading="none" hasFooter />}
        emptyState={
          <EmptyState
            pictogram="labFlask"
            title={t('labs.noTestsTitle')}
            message={t('labs.noTestsMessage')}
            actionLabel={t('request.callLab')}
            actionIcon="phone-outline"
            onAction={() => dialNumber(entry.facility.phone)}
          />
        }
      />
    </Page>
  );
};
