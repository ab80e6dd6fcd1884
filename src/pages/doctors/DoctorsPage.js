import { DOCTOR_SORT_ORDERS } from '@kushal/domain/doctors/searchDoctors.js';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DOCTOR_INDEX_MAX_AGE_SECONDS, doctorsApi } from '../../database/doctors/doctorsApi.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useDoctorSearch } from '../../hooks/useDoctorSearch.js';
import { ACCOUNT_ROUTES } from '../../routes/account.js';
import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';
import { FACILITY_ROUTES } from '../../routes/facilities.js';
import { selectPosition } from '../../selectors/facilities.js';
import { AppText } from '../../widgets/AppText.js';
import { Chip } from '../../widgets/Chip.js';
import { ChipRow } from '../../widgets/ChipRow.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { HeaderLink } from '../../widgets/HeaderLink.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Row } from '../../widgets/Row.js';
import { SearchField } from '../../widgets/SearchField.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { DoctorCard } from './DoctorCard.js';
import { DoctorFilterSheet } from './DoctorFilterSheet.js';
import { FILTER_NAMES, formatFilterValue } from './filterOptions.js';
import { SortChip } from '../../widgets/SortChip.js';

const renderDoctor = ({ item }) => <DoctorCard entry={item} />;

/** The Doctors tab. Params: text? to search for. */
export const DoctorsPage = ({ navigation, route: { params } }) => {
  const { t } = useTranslation('doctors');
  const hasPosition = Boolean(useSelector(selectPosition));
  const [text, setText] = useState('');
  const [filters, setFilters] = useState({});
  const [openFilterName, setOpenFilterName] = useState(null);
  const [selectedSortOrder, setSelectedSortOrder] = useState(null);
  const debouncedText = useDebouncedValue(text);
  const sortOrder = selectedSortOrder ?? (hasPosition ? 'distance' : 'nextSlot');
  const criteria = useMemo(
    () => ({ ...filters, ...filters.feeRange, sortOrder, text: debouncedText }),
    [filters, sortOrder, debouncedText]
  );
  const search = useDoctorSearch(criteria);

  // A tab stays mounted, so an old index is refreshed on focus.
  const prefetchIndex = doctorsApi.usePrefetch('getDoctorIndex', {
    ifOlderThan: DOCTOR_INDEX_MAX_AGE_SECONDS,
  });
  useFocusEffect(
    useCallback(() => {
      prefetchIndex();
    }, [prefetchIndex])
  );

  const [appliedParams, setAppliedParams] = useState(undefined);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.text) setText(params.text);
  }

  const setFilter = (filterName, value) => {
    setFilters({ ...filters, [filterName]: value });
    setOpenFilterName(null);
  };
  const selectSortOrder = value => {
    setSelectedSortOrder(value);
    if (value === 'distance' && !hasPosition) navigation.navigate(ACCOUNT_ROUTES.DELIVERY_AREA);
  };
  const clearSearch = () => {
    setText('');
    setFilters({});
  };

  const header = (
    <>
      <SearchField placeholder={t('search.placeholder')} value={text} onChangeText={setText} />
      <ChipRow>
        <Chip
          label={t('filters.availableToday')}
          isSelected={Boolean(filters.isAvailableToday)}
          isRemovable
          onPress={() => setFilter('isAvailableToday', !filters.isAvailableToday)}
        />
        {FILTER_NAMES.map(filterName => {
          const value = filters[filterName];
          return (
            <Chip
              key={filterName}
              label={value ? formatFilterValue(filterName, value, t) : t(`filters.${filterName}`)}
              isSelected={Boolean(value)}
              isRemovable
              onPress={() => (value ? setFilter(filterName, null) : setOpenFilterName(filterName))}
            />
          );
        })}
      </ChipRow>
      {search.matchCount > 0 && (
        <Row wrap justify="space-between">
          <AppText variant="caption" color="secondaryText" aria-live="polite">
            {t('search.matchCount', { count: search.matchCount })}
          </AppText>
          <SortChip
            values={DOCTOR_SORT_ORDERS}
            selectedValue={sortOrder}
            onSelect={selectSortOrder}
          />
        </Row>
      )}
    </>
  );

  const emptyState =
    search.entries?.length === 0 ? (
      <EmptyState
        pictogram="stethoscope"
        title={t('search.noDoctorsTitle')}
        message={t('search.noDoctorsMessage')}
        actionLabel={t('search.findHospital')}
        onAction={() => navigation.navigate(FACILITY_ROUTES.EMERGENCY)}
      />
    ) : (
      <EmptyState
        pictogram="search"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
        actionLabel={t('search.showAll')}
        onAction={clearSearch}
      />
    );

  return (
    <Page
      title={t('tabs.Doctors')}
      isScrollable={false}
      actions={
        <HeaderLink
          icon="calendar-check-outline"
          label={t('appointments:list.title')}
          onPress={() => navigation.navigate(APPOINTMENT_ROUTES.APPOINTMENTS)}
        />
      }
    >
      <PagedList
        query={search}
        header={header}
        skeleton={<Skeleton leading="circle" hasFooter />}
        emptyState={emptyState}
        renderItem={renderDoctor}
      />
      {openFilterName && (
        <DoctorFilterSheet
          filterName={openFilterName}
          value={filters[openFilterName]}
          entries={search.entries ?? []}
          onSelect={value => setFilter(openFilterName, value)}
          onClose={() => setOpenFilterName(null)}
        />
      )}
    </Page>
  );
};
