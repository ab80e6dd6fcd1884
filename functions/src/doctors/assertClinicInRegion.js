import { DomainError } from '@kushal/domain/common/DomainError.js';
import { isWithinRegion } from '@kushal/domain/common/region.js';

export const assertClinicInRegion = clinic => {
  if (!isWithinRegion(clinic)) throw new DomainError('clinic_outside_region');
};
