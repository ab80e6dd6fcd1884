import { parseRupees } from '@kushal/domain/common/money.js';
import {
  collapseWhitespace,
  normalizeContactNumber,
  normalizePinCode,
} from '@kushal/domain/common/normalize.js';
import { isWithinRegion } from '@kushal/domain/common/region.js';

import { validateClinicForm } from '../../generated/doctorsValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { formatPhoneNumber } from '../../utilities/formatPhoneNumber.js';

const getDefaultValues = doctor => ({
  clinicAddress: doctor?.clinicAddress ?? '',
  clinicPinCode: doctor?.clinicPinCode ?? '',
  clinicLocality: doctor?.clinicLocality ?? '',
  clinicPhone: formatPhoneNumber(doctor?.clinicPhone ?? ''),
  feePaise: doctor ? String(doctor.feePaise / 100) : '',
  position: doctor ? { lat: doctor.lat, lng: doctor.lng } : null,
});

/** Converts the form's values to the `clinic` of the callables. `feePaise` is typed in rupees. */
export const toClinic = values => ({
  clinicAddress: collapseWhitespace(values.clinicAddress),
  clinicPinCode: normalizePinCode(values.clinicPinCode) ?? '',
  clinicLocality: collapseWhitespace(values.clinicLocality),
  clinicPhone: normalizeContactNumber(values.clinicPhone) ?? '',
  feePaise: parseRupees(values.feePaise),
  lat: values.position?.lat ?? 0,
  lng: values.position?.lng ?? 0,
});

const findPositionError = clinic => {
  if (!clinic.lat) return 'clinic_position_required';
  return !isWithinRegion(clinic) && 'clinic_outside_region';
};

/** The form for `ClinicFields`, filled from `doctor` when there is one. */
export const useClinicForm = doctor =>
  useSchemaForm({
    validate: validateClinicForm,
    defaultValues: getDefaultValues(doctor),
    toData: toClinic,
    checkData: clinic => ({ position: findPositionError(clinic) }),
  });
