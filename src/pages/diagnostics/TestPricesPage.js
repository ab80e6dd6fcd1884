import { calculateDistanceKm } from '@kushal/domain/common/distance.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { labTestsApi } from '../../database/diagnostics/labTestsApi.js';
import { useFacilityCache } from '../../hooks/useFacilityCache.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { selectFacilitiesById, selectPosition } from '../../selectors/facilities.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../../widgets/AppText.js';
import { Chip } from '../../widgets/Chip.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Row } from '../../widgets/Row.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { TestOfferCard } from './TestOfferCard.js';

export const TestPricesPage = ({
  navigation,
  route: {
    params: { testKey, name },
  },
}) => {
  const { t } = useTranslation('diagnostics');
  const { formatDistance } = useFormatters();
  const { isAvailable, toListQuery } = useFacilityCache();
  const labsById = useSelector(selectFacilitiesById);
  const position = useSelector(selectPosition);
  const offersQuery = usePagedQuery(labTestsApi.endpoints.listTestOffers, testKey);
  const [isHomeOnly, setIsHomeOnly] = useState(false);

  // The cache holds only verified labs, so this also hides the tests of the others.
  const offers = offersQuery.currentData?.filter(
    ({ facilityId, homeCollection }) => labsById[facilityId] && (homeCollection || !isHomeOnly)
  );

  const renderOffer = ({ item }) => {
    const lab = labsById[item.facilityId];
    const summary = [position && formatDistance(calculateDistanceKm(position, lab)), lab.address];
    return (
      <TestOfferCard
        labTest={item}
        title={lab.name}
        subtitle={joinDetails(...summary)}
        isCheapest={offers.length > 1 && item.pricePaise === offers[0].pricePaise}
      />
    );
  };

  return (
    <Page title={name} isScrollable={false}>
      <PagedList
        query={isAvailable ? { ...offersQuery, currentData: offers } : toListQuery()}
        renderItem={renderOffer}
        header={
          <Row wrap justify="space-between">
            <AppText color="secondaryText">{t('offers.order')}</AppText>
            <Chip
              label={t('homeCollection')}
              isSelected={isHomeOnly}
              onPress={() => setIsHomeOnly(!isHomeOnly)}
            />
          </Row>
        }
        skeleton={<Skeleton leading="none" hasFooter />}
        emptyState={
          isHomeOnly ? (
            <EmptyState
              pictogram="labFlask"
              title={t('offers.noneAtHome')}
              actionLabel={t('offers.showAll')}
              onAction={() => setIsHomeOnly(false)}
            />
          ) : (
            <EmptyState
              pictogram="labFlask"
              title={t('offers.none')}
              actionLabel={t('requests.findTest')}
              onAction={navigation.goBack}
            />
          )
        }
      />
    </Page>
  );
};
