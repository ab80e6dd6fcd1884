import { EmergencyPage } from '../../pages/facilities/EmergencyPage.js';
import { FacilityAdminPage } from '../../pages/facilities/FacilityAdminPage.js';
import { FacilityFormPage } from '../../pages/facilities/FacilityFormPage.js';
import { FacilityImportPage } from '../../pages/facilities/FacilityImportPage.js';
import { FacilityPage } from '../../pages/facilities/FacilityPage.js';
import { FacilityReviewPage } from '../../pages/facilities/FacilityReviewPage.js';
import { FACILITY_ROUTES } from '../../routes/facilities.js';

export const facilitiesScreens = [
  {
    name: FACILITY_ROUTES.EMERGENCY,
    access: 'public',
    getComponent: () => EmergencyPage,
    path: 'emergency',
  },
  { name: FACILITY_ROUTES.FACILITY, access: 'public', getComponent: () => FacilityPage },
  {
    name: FACILITY_ROUTES.FACILITY_ADMIN,
    access: 'operator',
    getComponent: () => FacilityAdminPage,
  },
  {
    name: FACILITY_ROUTES.FACILITY_REVIEW,
    access: 'operator',
    getComponent: () => FacilityReviewPage,
  },
  { name: FACILITY_ROUTES.FACILITY_FORM, access: 'operator', getComponent: () => FacilityFormPage },
  {
    name: FACILITY_ROUTES.FACILITY_IMPORT,
    access: 'operator',
    getComponent: () => FacilityImportPage,
  },
];
