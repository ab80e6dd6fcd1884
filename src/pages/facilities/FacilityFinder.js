import {
  filterFacilities,
  findNearestLowCostHospital,
} from '@kushal/domain/facilities/nearbyFacilities.js';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { useFacilityCache } from '../../hooks/useFacilityCache.js';
import { useLocateUser } from '../../hooks/useLocateUser.js';
import { useWeekTime } from '../../hooks/useWeekTime.js';
import { selectNearbyFacilities, selectPosition } from '../../selectors/facilities.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { PinCodeCard } from '../../widgets/facilities/PinCodeCard.js';
import { PositionChip } from '../../widgets/facilities/PositionChip.js';
import { LastUpdated } from '../../widgets/LastUpdated.js';
import { Notice } from '../../widgets/Notice.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { FacilityCard } from './FacilityCard.js';
import { DEFAULT_FILTERS, FacilityFilterChips, NO_FILTERS } from './FacilityFilterChips.js';
import { FacilityMap } from './FacilityMap.js';
import { RecommendedHospitalRow } from './RecommendedHospitalRow.js';
import { useMapSelection } from './useMapSelection.js';

const MAP_HEIGHT = 168;

/** On a shorter screen, or with larger text, the map scrolls away to leave room for the list. */
const MIN_HEIGHT_FOR_PINNED_MAP = 680;

const getEntryKey = ({ facility }) => facility.id;

/** The map, filters and list of the Emergency page. */
export const FacilityFinder = () => {
  const { t } = useTranslation('facilities');
  const { height, fontScale } = useWindowDimensions();
  const locator = useLocateUser();
  const { isAvailable, isStale, updatedAt, toListQuery } = useFacilityCache();
  const position = useSelector(selectPosition);
  const allEntries = useSelector(selectNearbyFacilities);
  const weekTime = useWeekTime();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);

  const entries = useMemo(
    () => filterFacilities(allEntries, filters, weekTime),
    [allEntries, filters, weekTime]
  );
  const recommended = useMemo(
    () => findNearestLowCostHospital(allEntries, weekTime),
    [allEntries, weekTime]
  );
  const { selectedId, mapProps, listProps } = useMapSelection(entries, position);

  const renderEntry = useCallback(
    ({ item }) => (
      <FacilityCard
        {...item}
        weekTime={weekTime}
        isRecommended={item === recommended}
        isSelected={item.facility.id === selectedId}
      />
    ),
    [weekTime, recommended, selectedId]
  );

  const needsPinCode = !position || Boolean(locator.error);
  const isMapPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_MAP;
  const map = !needsPinCode && (
    <FacilityMap height={MAP_HEIGHT} isRounded={!isMapPinned} {...mapProps}>
      <PositionChip locator={locator} />
    </FacilityMap>
  );
  const lastUpdated = updatedAt && <LastUpdated instant={updatedAt} />;
  const hasFilters = Object.values(filters).some(Boolean) && allEntries.length > 0;

  return (
    <>
      {isMapPinned && map}
      <PagedList
        query={toListQuery(entries)}
        keyExtractor={getEntryKey}
        renderItem={renderEntry}
        initialNumToRender={4}
        header={
          <>
            {needsPinCode && <PinCodeCard locator={locator} />}
            {!isMapPinned && map}
            {!isAvailable && isStale ? (
              <Notice tone="warning" message={t('emergency.notCached')} />
            ) : (
              <FacilityFilterChips filters={filters} onChange={setFilters} />
            )}
            {isStale && lastUpdated}
            {entries.indexOf(recommended) > 0 && <RecommendedHospitalRow {...recommended} />}
          </>
        }
        footer={!isStale && lastUpdated}
        skeleton={<Skeleton count={3} leading="none" hasFooter />}
        emptyState={
          <EmptyState
            pictogram="hospital"
            title={t(hasFilters ? 'emergency.noMatches' : 'emergency.noFacilities')}
            message={t('emergency.callInstead')}
            actionLabel={t('filters.clear')}
            onAction={hasFilters ? () => setFilters(NO_FILTERS) : undefined}
          />
        }
        {...listProps}
      />
    </>
  );
};
