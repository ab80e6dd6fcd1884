export const FACILITY_TYPES = ['hospital', 'lab', 'ambulance', 'blood_bank'];
export const PRICE_BANDS = ['low', 'mid', 'high'];

/** Specializations that have a translation. A facility may also list others as free text. */
export const SPECIALIZATIONS = [
  'general_medicine',
  'cardiology',
  'trauma',
  'neurology',
  'orthopaedics',
  'paediatrics',
  'maternity',
  'nephrology',
  'oncology',
  'pulmonology',
  'burns',
  'ophthalmology',
];

/** Services that have a translation, by the facility type that usually offers them. */
export const SERVICES_BY_TYPE = {
  hospital: ['emergency', 'icu', 'ventilator', 'dialysis', 'ct_scan', 'mri', 'x_ray', 'pharmacy'],
  lab: ['pathology', 'x_ray', 'ultrasound', 'ecg', 'ct_scan', 'mri', 'home_collection'],
  ambulance: ['oxygen', 'ventilator', 'paramedic', 'stretcher'],
  blood_bank: ['whole_blood', 'platelets', 'plasma'],
};

export const SERVICES = [...new Set(Object.values(SERVICES_BY_TYPE).flat())];
