export const FACILITY_ROUTES = {
  EMERGENCY: 'Emergency',
  /** Params: facilityId. */
  FACILITY: 'Facility',
  /** For an operator. */
  FACILITY_ADMIN: 'FacilityAdmin',
};
