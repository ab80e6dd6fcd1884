import { findPinCodeArea } from '@kushal/domain/account/pinCodes.js';
import { buildFacility } from '@kushal/domain/facilities/buildFacility.js';
import { parseOpeningHours } from '@kushal/domain/facilities/parseOpeningHours.js';

import { writeDocuments } from './writeDocuments.js';

/** Fictional facilities by type: id, name, pin code, hours, price band, specializations. */
// prettier-ignore
const SAMPLE_FACILITIES = {
  hospital: [
    ['lakeside', 'Lakeside General Hospital', '700019', '24x7', 'low', 'cardiology trauma general_medicine'],
    ['shiuli', 'Shiuli Nursing Home', '700029', '24x7', 'mid', 'maternity paediatrics'],
    ['palash', 'Palash Heart Institute', '700017', '24x7', 'high', 'cardiology pulmonology'],
    ['bakul', 'Bakul Eye Hospital', '700042', 'Mon-Sat 9am-6pm', 'low', 'ophthalmology'],
    ['kadam', 'Kadam Night Clinic', '700031', '8pm-6am', 'low', 'general_medicine'],
    ['tagar', 'Tagar Children’s Hospital', '700025', '24x7', 'mid', 'paediatrics'],
    ['hijal', 'Hijal Community Hospital', '700032', '24x7', 'low', 'general_medicine orthopaedics burns'],
    ['amaltas', 'Amaltas Multispeciality Hospital', '700107', '24x7', 'high', 'neurology oncology nephrology trauma'],
    ['chhatim', 'Chhatim Seva Sadan', '700034', '24x7', 'low', 'general_medicine maternity'],
    ['jarul', 'Jarul Trauma Centre', '700064', '24x7', 'mid', 'trauma orthopaedics neurology'],
    ['shimul', 'Shimul Charitable Hospital', '700004', '24x7', 'low', 'general_medicine cardiology'],
    ['kash', 'Kash Riverside Hospital', '711102', '24x7', 'mid', 'trauma paediatrics'],
  ],
  lab: [
    ['doel', 'Doel Diagnostics', '700019', 'Mon-Sat 7am-9pm; Sun 7am-1pm', 'mid'],
    ['tuntuni', 'Tuntuni Path Lab', '700026', 'Mon-Sat 7am-1pm, 5pm-8pm', 'low'],
    ['nilkantha', 'Nilkantha Scan and Lab', '700016', '24x7', 'high'],
    ['shalik', 'Shalik Clinical Laboratory', '700032', '7am-8pm', 'low'],
    ['babui', 'Babui Diagnostic Centre', '700064', '7am-9pm', 'mid'],
  ],
  ambulance: [
    ['pakshiraj', 'Pakshiraj Ambulance Service', '700029', '24x7', 'low'],
    ['jonaki', 'Jonaki Night Ambulance', '700042', '8pm-8am', 'mid'],
    ['meghdut', 'Meghdut Ambulance', '700054', '24x7', 'mid'],
  ],
  blood_bank: [
    ['jaba', 'Jaba Blood Centre', '700020', '24x7', 'low'],
    ['rangan', 'Rangan Blood Bank', '700009', '', null],
  ],
};

const PENDING_IDS = ['kash', 'babui', 'meghdut'];

const SERVICES = {
  hospital: 'emergency icu ventilator ct_scan x_ray pharmacy',
  lab: 'pathology x_ray ultrasound ecg home_collection',
  ambulance: 'oxygen paramedic stretcher',
  blood_bank: 'whole_blood platelets plasma',
};

const buildSampleFacility = (row, index) => {
  const [type, id, name, pinCode, hoursText, priceBand, specializations] = row;
  const { locality, lat, lng } = findPinCodeArea(pinCode);
  const fields = {
    type,
    name,
    address: `${index + 3} Sample Road, ${locality} ${pinCode}`,
    // A subscriber number never starts with 0, so these numbers reach nobody.
    phone: `+9133000000${index + 10}`,
    lat: Number((lat + 0.006 * Math.cos(index + 0.5)).toFixed(5)),
    lng: Number((lng + 0.006 * Math.sin(index + 0.5)).toFixed(5)),
    ...parseOpeningHours(hoursText),
    specializations: specializations?.split(' ') ?? [],
    services: SERVICES[type].split(' '),
    priceBand,
  };
  const facility = buildFacility(fields, PENDING_IDS.includes(id) ? 'pending' : 'verified');
  return [`facilities/sample-${type}-${id}`, { ...facility, revision: index + 1 }];
};

export const seedFacilities = ({ firestore }) => {
  const rows = Object.entries(SAMPLE_FACILITIES).flatMap(([type, typeRows]) =>
    typeRows.map(row => [type, ...row])
  );
  return writeDocuments(firestore, Object.fromEntries(rows.map(buildSampleFacility)));
};
