const buildLogin = (id, role, name, email, phone) => ({ id, role, name, email, phone });

/** Fictional accounts of the seed. Each signs in with the code that `npm run dev` prints. */
export const LOGINS = {
  patient: buildLogin(
    'sample-patient',
    'patient',
    'Rina Das',
    'patient@kushal.example',
    '+919000000001'
  ),
  newPatient: buildLogin(
    'sample-new-patient',
    'patient',
    'Arun Gupta',
    'new@kushal.example',
    '+919000000002'
  ),
  doctor: buildLogin(
    'sample-doctor',
    'doctor',
    'Ananya Sen',
    'doctor@kushal.example',
    '+919000000003'
  ),
  operator: buildLogin(
    'sample-operator',
    'operator',
    'Sohini Pal',
    'operator@kushal.example',
    '+919000000004'
  ),
};

/** Ids of the documents that the seed gives to `LOGINS.patient`. */
export const SAMPLE_IDS = {
  selfProfile: 'sample-patient_self',
  parentProfile: 'sample-profile-parent',
  childProfile: 'sample-profile-child',
  address: 'sample-address-home',
};
