export const INVENTORY_ROUTES = {
  INVENTORY: 'Inventory',
  /** Params: `{ productId }`, or none for a new product. */
  PRODUCT_EDITOR: 'ProductEditor',
  SUPPLIERS: 'Suppliers',
  /** Params: `{ supplier }`, or none for a new supplier. */
  SUPPLIER_EDITOR: 'SupplierEditor',
  PRICE_LIST_IMPORT: 'PriceListImport',
};
