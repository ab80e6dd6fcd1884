import { MedicinesPage } from '../../pages/catalogue/MedicinesPage.js';
import { ProductPage } from '../../pages/catalogue/ProductPage.js';
import { SearchPage } from '../../pages/catalogue/SearchPage.js';
import { CATALOGUE_ROUTES } from '../../routes/catalogue.js';

export const catalogueScreens = [
  { name: CATALOGUE_ROUTES.MEDICINES, access: 'public', getComponent: () => MedicinesPage },
  { name: CATALOGUE_ROUTES.SEARCH, access: 'public', getComponent: () => SearchPage },
  { name: CATALOGUE_ROUTES.PRODUCT, access: 'public', getComponent: () => ProductPage },
];
