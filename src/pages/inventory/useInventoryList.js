import { useState } from 'react';

import { inventoryApi } from '../../database/inventory/inventoryApi.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';

/**
 * Holds the Catalogue tab's search text, filter and sort order, and returns their paged `query`.
 * The low-stock list is sorted by stock, so it and a name search replace each other. A search and
 * the other filters are sorted by name.
 */
export const useInventoryList = () => {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState('all');
  const [sortOrder, setSortOrder] = useState('name');
  const debouncedText = useDebouncedValue(searchText.trim());
  const isLowStock = filter === 'lowStock';
  const isSortable = filter === 'all' && debouncedText === '';

  const namedQuery = usePagedQuery(
    inventoryApi.endpoints.listInventory,
    { searchText: debouncedText, filter, sortOrder: isSortable ? sortOrder : 'name' },
    { skip: isLowStock }
  );
  const lowStockQuery = usePagedQuery(inventoryApi.endpoints.listLowStock, undefined, {
    skip: !isLowStock,
  });

  return {
    query: isLowStock ? lowStockQuery : namedQuery,
    filter,
    searchText,
    isSortable,
    sortOrder,
    setSortOrder,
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
