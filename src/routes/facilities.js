export const FACILITY_ROUTES = {
  EMERGENCY: 'Emergency',
  /** Params: facilityId. */
  FACILITY: 'Facility',
  /** For an operator. */
  FACILITY_ADMIN: 'FacilityAdmin',
  /** For an operator. Params: facilityId. */
  FACILITY_REVIEW: 'FacilityReview',
  /** For an operator. Params: facilityId? to edit, type? to preset. */
  FACILITY_FORM: 'FacilityForm',
  /** For an operator. */
  FACILITY_IMPORT: 'FacilityImport',
};
