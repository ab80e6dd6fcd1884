import { DiagnosticsPage } from '../../pages/diagnostics/DiagnosticsPage.js';
import { LabPage } from '../../pages/diagnostics/LabPage.js';
import { LabPriceListPage } from '../../pages/diagnostics/LabPriceListPage.js';
import { LabReportPage } from '../../pages/diagnostics/LabReportPage.js';
import { LabRequestPage } from '../../pages/diagnostics/LabRequestPage.js';
import { LabRequestQueuePage } from '../../pages/diagnostics/LabRequestQueuePage.js';
import { LabRequestsPage } from '../../pages/diagnostics/LabRequestsPage.js';
import { LabTestAdminPage } from '../../pages/diagnostics/LabTestAdminPage.js';
import { LabTestFormPage } from '../../pages/diagnostics/LabTestFormPage.js';
import { LabVisitPage } from '../../pages/diagnostics/LabVisitPage.js';
import { OperatorLabRequestPage } from '../../pages/diagnostics/OperatorLabRequestPage.js';
import { TestPricesPage } from '../../pages/diagnostics/TestPricesPage.js';
import { DIAGNOSTIC_ROUTES } from '../../routes/diagnostics.js';

export const diagnosticsScreens = [
  { name: DIAGNOSTIC_ROUTES.DIAGNOSTICS, access: 'public', getComponent: () => DiagnosticsPage },
  { name: DIAGNOSTIC_ROUTES.LAB, access: 'public', getComponent: () => LabPage },
  { name: DIAGNOSTIC_ROUTES.TEST_PRICES, access: 'public', getComponent: () => TestPricesPage },
  { name: DIAGNOSTIC_ROUTES.LAB_VISIT, access: 'account', getComponent: () => LabVisitPage },
  { name: DIAGNOSTIC_ROUTES.LAB_REQUESTS, access: 'account', getComponent: () => LabRequestsPage },
  { name: DIAGNOSTIC_ROUTES.LAB_REQUEST, access: 'account', getComponent: () => LabRequestPage },
  {
    name: DIAGNOSTIC_ROUTES.LAB_REQUEST_QUEUE,
    access: 'operator',
    getComponent: () => LabRequestQueuePage,
  },
  {
    name: DIAGNOSTIC_ROUTES.OPERATOR_LAB_REQUEST,
    access: 'operator',
    getComponent: () => OperatorLabRequestPage,
  },
  { name: DIAGNOSTIC_ROUTES.LAB_REPORT, access: 'operator', getComponent: () => LabReportPage },
  {
    name: DIAGNOSTIC_ROUTES.LAB_TEST_ADMIN,
    access: 'operator',
    getComponent: () => LabTestAdminPage,
  },
  {
    name: DIAGNOSTIC_ROUTES.LAB_PRICE_LIST,
    access: 'operator',
    getComponent: () => LabPriceListPage,
  },
  {
    name: DIAGNOSTIC_ROUTES.LAB_TEST_FORM,
    access: 'operator',
    getComponent: () => LabTestFormPage,
  },
];
