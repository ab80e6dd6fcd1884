import { importFacilities } from './importFacilities.js';
import { saveFacility } from './saveFacility.js';
import { setFacilityVerification } from './setFacilityVerification.js';

export const facilitiesArea = {
  callables: { saveFacility, setFacilityVerification, importFacilities },
};
