import { resolveDrugSchedule } from '../catalogue/drugSchedules.js';

const DOSE_UNIT_BY_FORM = {
  capsule: 'capsule',
  cream: 'application',
  drops: 'drop',
  inhaler: 'puff',
  injection: 'unit',
  lotion: 'application',
  powder: 'sachet',
  tablet: 'tablet',
};

export const canPrescribeFor = ({ status }) => status === 'confirmed' || status === 'completed';

/** Returns whether a product, or a typed `name`, is in Schedule X or is a narcotic. */
export const isRestrictedMedicine = ({ name, composition = '', drugSchedule }) =>
  ['X', 'narcotic'].includes(resolveDrugSchedule({ name, composition, drugSchedule }));

export const getDefaultDoseUnit = ({ form, packUnit }) =>
  DOSE_UNIT_BY_FORM[form] ?? (packUnit === 'ml' ? 'ml' : 'tablet');
