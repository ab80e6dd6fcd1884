import { InventoryPage } from '../../pages/inventory/InventoryPage.js';
import { PriceListImportPage } from '../../pages/inventory/PriceListImportPage.js';
import { ProductEditorPage } from '../../pages/inventory/ProductEditorPage.js';
import { SupplierEditorPage } from '../../pages/inventory/SupplierEditorPage.js';
import { SuppliersPage } from '../../pages/inventory/SuppliersPage.js';
import { INVENTORY_ROUTES } from '../../routes/inventory.js';

export const inventoryScreens = [
  { name: INVENTORY_ROUTES.INVENTORY, getComponent: () => InventoryPage },
  { name: INVENTORY_ROUTES.PRODUCT_EDITOR, getComponent: () => ProductEditorPage },
  { name: INVENTORY_ROUTES.SUPPLIERS, getComponent: () => SuppliersPage },
  { name: INVENTORY_ROUTES.SUPPLIER_EDITOR, getComponent: () => SupplierEditorPage },
  { name: INVENTORY_ROUTES.PRICE_LIST_IMPORT, getComponent: () => PriceListImportPage },
].map(screen => ({ ...screen, access: 'operator' }));
