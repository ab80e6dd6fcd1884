import { useState } from 'react';

import { inventoryApi } from '../../database/inventory/inventoryApi.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';

/**
 * Holds the Catalogue tab's search text and filter, and returns their paged `query`. The
 * low-stock list is sorted by stock, so it and a name search replace each other.
 */
export const useInventoryList = () => {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState('all');
  const isLowStock = filter === 'lowStock';

  const namedQuery = usePagedQuery(
    inventoryApi.endpoints.listInventory,
    { searchText: useDebouncedValue(searchText.trim()), filter },
    { skip: isLowStock }
  );
  const lowStockQuery = usePagedQuery(inventoryApi.endpoints.listLowStock, undefined, {
    skip: !isLowStock,
  });

  return {
    query: isLowStock ? lowStockQuery : namedQuery,
    filter,
    searchText,
    changeFilter: nextFilter => {
      setFilter(nextFilter);
      if (nextFilter === 'lowStock') setSearchText('');
    },
    changeSearchText: text => {
      setSearchText(text);
      if (isLowStock) setFilter('all');
    },
  };
};
