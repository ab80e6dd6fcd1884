export const DIAGNOSTIC_ROUTES = {
  DIAGNOSTICS: 'Diagnostics',
  LAB_REQUESTS: 'LabRequests',
  /** For an operator. */
  LAB_REQUEST_QUEUE: 'LabRequestQueue',
  /** For an operator. */
  LAB_TEST_ADMIN: 'LabTestAdmin',
};
