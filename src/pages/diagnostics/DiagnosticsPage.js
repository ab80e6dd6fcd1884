import { buildNameKey } from '@kushal/domain/facilities/buildNameKey.js';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFacilityCache } from '../../hooks/useFacilityCache.js';
import { useLocateUser } from '../../hooks/useLocateUser.js';
import { useWeekTime } from '../../hooks/useWeekTime.js';
import { DIAGNOSTIC_ROUTES } from '../../routes/diagnostics.js';
import { selectNearbyFacilities, selectPosition } from '../../selectors/facilities.js';
import { AppText } from '../../widgets/AppText.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { PinCodeCard } from '../../widgets/facilities/PinCodeCard.js';
import { PositionChip } from '../../widgets/facilities/PositionChip.js';
import { HeaderLink } from '../../widgets/HeaderLink.js';
import { LastUpdated } from '../../widgets/LastUpdated.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Row } from '../../widgets/Row.js';
import { SearchField } from '../../widgets/SearchField.js';
import { LabCard } from './LabCard.js';
import { TestNameMatches } from './TestNameMatches.js';

const getEntryKey = ({ facility }) => facility.id;

export const DiagnosticsPage = ({ navigation }) => {
  const { t } = useTranslation('diagnostics');
  const locator = useLocateUser();
  const { isAvailable, isStale, updatedAt, toListQuery } = useFacilityCache();
  const position = useSelector(selectPosition);
  const entries = useSelector(selectNearbyFacilities);
  const weekTime = useWeekTime();
  const [text, setText] = useState('');
  const searchText = buildNameKey(useDeferredValue(text));

  const labs = useMemo(
    () =>
      entries.filter(
        ({ facility }) =>
          facility.type === 'lab' && buildNameKey(facility.name).includes(searchText)
      ),
    [entries, searchText]
  );
  const renderLab = useCallback(
    ({ item }) => <LabCard {...item} weekTime={weekTime} routeName={DIAGNOSTIC_ROUTES.LAB} />,
    [weekTime]
  );

  return (
    <Page
      title={t('title')}
      isScrollable={false}
      actions={
        <HeaderLink
          icon="clipboard-text-clock-outline"
          label={t('requests.title')}
          onPress={() => navigation.navigate(DIAGNOSTIC_ROUTES.LAB_REQUESTS)}
        />
      }
      toolbar={
        <SearchField value={text} onChangeText={setText} placeholder={t('search.placeholder')} />
      }
    >
      <PagedList
        query={toListQuery(labs)}
        keyExtractor={getEntryKey}
        renderItem={renderLab}
        header={
          <>
            <TestNameMatches searchText={searchText} hasLabMatches={labs.length > 0} />
            {isAvailable && labs.length > 0 && (
              <Row wrap justify="space-between">
                <AppText variant="subheading">{t('labs.title')}</AppText>
                {position && <PositionChip locator={locator} />}
              </Row>
            )}
            {!position && searchText === '' && labs.length > 0 && <PinCodeCard locator={locator} />}
            {isStale && updatedAt && <LastUpdated instant={updatedAt} />}
          </>
        }
        emptyState={
          searchText === '' ? (
            <EmptyState
              pictogram="labFlask"
              title={t('labs.emptyTitle')}
              message={t('labs.emptyMessage')}
            />
          ) : null
        }
      />
    </Page>
  );
};
