import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFacilityCache } from '../../hooks/useFacilityCache.js';
import { useLocateUser } from '../../hooks/useLocateUser.js';
import { useWeekTime } from '../../hooks/useWeekTime.js';
import { FACILITY_ROUTES } from '../../routes/facilities.js';
import { selectNearbyFacilities, selectPosition } from '../../selectors/facilities.js';
import { Column } from '../../widgets/Column.js';
import { PinCodeCard } from '../../widgets/facilities/PinCodeCard.js';
import { LastUpdated } from '../../widgets/LastUpdated.js';
import { Notice } from '../../widgets/Notice.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { FacilityCard } from './FacilityCard.js';

const HOSPITAL_COUNT = 3;

/** The nearest 24-hour hospitals from the cache, with a link to Emergency. It works offline. */
export const NearestHospitals = () => {
  const { t } = useTranslation('facilities');
  const navigation = useNavigation();
  const locator = useLocateUser();
  const { isAvailable, isStale, updatedAt } = useFacilityCache();
  const position = useSelector(selectPosition);
  const entries = useSelector(selectNearbyFacilities);
  const weekTime = useWeekTime();
  const hospitals = entries
    .filter(({ facility }) => facility.type === 'hospital' && facility.open24h)
    .slice(0, HOSPITAL_COUNT);
  const isLoading = !isAvailable && !isStale;

  return (
    <Column gap="md">
      <SectionHeader
        title={t('emergency.nearestHospitals')}
        actionLabel={t('actions.seeAll')}
        onAction={() => navigation.navigate(FACILITY_ROUTES.EMERGENCY, undefined, { pop: true })}
      />
      {!position && <PinCodeCard locator={locator} />}
      {isLoading && <Skeleton count={2} leading="none" hasFooter />}
      {!isLoading && hospitals.length === 0 && (
        <Notice
          tone="warning"
          message={t(isAvailable ? 'emergency.noHospitals' : 'emergency.notCached')}
        />
      )}
      {hospitals.map(entry => (
        <FacilityCard key={entry.facility.id} {...entry} weekTime={weekTime} />
      ))}
      {isStale && updatedAt && <LastUpdated instant={updatedAt} />}
    </Column>
  );
};
