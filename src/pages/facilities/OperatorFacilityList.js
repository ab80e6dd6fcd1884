import { buildNameKey } from '@kushal/domain/facilities/buildNameKey.js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { facilitiesApi } from '../../database/facilities/facilitiesApi.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { usePagedLiveQuery } from '../../hooks/usePagedLiveQuery.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { PagedList } from '../../widgets/PagedList.js';
import { OperatorFacilityRow } from './OperatorFacilityRow.js';

/**
 * Facilities of `type` (null for all) whose name starts with `searchText`, in name order. The empty
 * state offers `onAdd`, when given.
 */
export const OperatorFacilityList = ({ type, searchText, routeName, onAdd }) => {
  const { t } = useTranslation('facilities');
  const namePrefix = useDebouncedValue(buildNameKey(searchText));
  const facilitiesQuery = usePagedLiveQuery(facilitiesApi.endpoints.watchFacilities, {
    type,
    namePrefix,
  });
  const renderFacility = useCallback(
    ({ item }) => <OperatorFacilityRow facility={item} routeName={routeName} />,
    [routeName]
  );

  return (
    <PagedList
      query={facilitiesQuery}
      renderItem={renderFacility}
      emptyState={
        <EmptyState
          pictogram={namePrefix ? 'search' : 'hospital'}
          title={t(namePrefix ? 'admin.noMatches' : 'admin.emptyTitle')}
          message={t(namePrefix ? 'admin.searchHint' : 'admin.emptyMessage')}
          actionLabel={t('admin.add')}
          actionIcon="plus"
          onAction={onAdd}
        />
      }
    />
  );
};
