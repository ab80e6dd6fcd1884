import { useState } from 'react';

import { inventoryApi, listInventorySortOrders } from '../../database/inventory/inventoryApi.js';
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
  const [selectedSortOrder, setSortOrder] = useState('name');
  const debouncedText = useDebouncedValue(searchText.trim());
  const isLowStock = filter === 'lowStock';
  const criteria = { searchText: isLowStock ? '' : debouncedText, filter };
  const sortOrders = listInventorySortOrders(criteria);
  const sortOrder = sortOrders.includes(selectedSortOrder) ? selectedSortOrder : sortOrders[0];
  const query = usePagedQuery(inventoryApi.endpoints.listInventory, { ...criteria, sortOrder });

  return {
    query,
    filter,
    searchText,
    sortOrders,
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
