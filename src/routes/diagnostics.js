export const DIAGNOSTIC_ROUTES = {
  DIAGNOSTICS: 'Diagnostics',
  /** Params: facilityId. */
  LAB: 'Lab',
  /** Params: testKey, name. */
  TEST_PRICES: 'TestPrices',
  /** Params: testId. */
  LAB_VISIT: 'LabVisit',
  LAB_REQUESTS: 'LabRequests',
  /** Params: requestId. */
  LAB_REQUEST: 'LabRequest',
  /** For an operator. */
  LAB_REQUEST_QUEUE: 'LabRequestQueue',
  /** For an operator. Params: requestId. */
  OPERATOR_LAB_REQUEST: 'OperatorLabRequest',
  /** For an operator. Params: requestId, patientName, test. */
  LAB_REPORT: 'LabReport',
  /** For an operator. */
  LAB_TEST_ADMIN: 'LabTestAdmin',
  /** For an operator. Params: facilityId. */
  LAB_PRICE_LIST: 'LabPriceList',
  /** For an operator. Params: facilityId, testId? to edit. */
  LAB_TEST_FORM: 'LabTestForm',
};
