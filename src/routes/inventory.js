export const INVENTORY_ROUTES = {
  INVENTORY: 'Inventory',
  SUPPLIERS: 'Suppliers',
  PRICE_LIST_IMPORT: 'PriceListImport',
};
