export const PAEDIATRICIAN = 'paediatrician';

/** In order of demand, which is the order in which the app offers them. */
export const SPECIALIZATIONS = [
  'general_physician',
  PAEDIATRICIAN,
  'cardiologist',
  'diabetologist',
  'gynaecologist',
  'orthopaedist',
  'dermatologist',
  'ophthalmologist',
  'ent_specialist',
  'dentist',
  'pulmonologist',
  'gastroenterologist',
  'neurologist',
  'psychiatrist',
  'nephrologist',
  'urologist',
  'oncologist',
  'general_surgeon',
];
