import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { inventoryApi } from '../../database/inventory/inventoryApi.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { Avatar } from '../../widgets/Avatar.js';
import { Card } from '../../widgets/Card.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { ListRow } from '../../widgets/ListRow.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Skeleton } from '../../widgets/Skeleton.js';

const SupplierRow = memo(({ supplier, onSelect }) => {
  const { t } = useTranslation('inventory');
  const details = [
    t(`suppliers.kinds.${supplier.kind}`),
    !supplier.active && t('suppliers.inactive'),
  ];

  return (
    <Card isList>
      <ListRow
        leading={<Avatar name={supplier.name} />}
        title={supplier.name}
        subtitle={joinDetails(...details)}
        onPress={() => onSelect(supplier)}
      />
    </Card>
  );
});

/** The suppliers whose name starts with `searchText`. Keep `onSelect(supplier)` stable. */
export const SupplierList = ({ searchText, onSelect }) => {
  const { t } = useTranslation('inventory');
  const prefix = useDebouncedValue(searchText.trim());
  const query = usePagedQuery(inventoryApi.endpoints.listSuppliers, prefix);
  const emptyKey = prefix ? 'list.empty.search' : 'suppliers.empty';
  const renderSupplier = useCallback(
    ({ item }) => <SupplierRow supplier={item} onSelect={onSelect} />,
    [onSelect]
  );

  return (
    <PagedList
      query={query}
      renderItem={renderSupplier}
      skeleton={<Skeleton leading="circle" />}
      emptyState={
        <EmptyState
          pictogram={prefix ? 'search' : 'parcel'}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        />
      }
    />
  );
};
