import { listInventorySortOrders } from './inventoryApi.js';

test.each([
  ['all', 'tel', ['name']],
  ['inactive', '', ['name']],
  ['lowStock', '', ['lowestStock']],
  ['lowStock', 'tel', []],
])('filter %s with searchText "%s" allows the sort orders %j', (filter, searchText, expected) => {
  expect(listInventorySortOrders({ filter, searchText })).toEqual(expected);
});
