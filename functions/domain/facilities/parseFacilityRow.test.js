import { parseFacilityRow } from './parseFacilityRow.js';

const ROW = {
  name: 'Lakeside General Hospital',
  type: 'Hospital',
  lat: '22.528',
  lng: '88.366',
  phone: '033 2000 0001',
};

test.each([
  [{ type: 'Blood Bank' }, { type: 'blood_bank' }],
  [{ type: 'Nursing home' }, { type: 'hospital' }],
  [
    { lat: '22,528', lng: '88.366° E' },
    { lat: 22.528, lng: 88.366 },
  ],
  [{ phone: '033-2000-0001 / 90000 00001' }, { phone: '+913320000001' }],
  [{ phone: '102' }, { phone: '102' }],
  [{ open24h: 'Yes' }, { open24h: true }],
  [
    { hours: 'N/A', priceBand: '-' },
    { open24h: false, hours: [], priceBand: null },
  ],
  [{ priceBand: 'Medium' }, { priceBand: 'mid' }],
  [{ specializations: 'Pediatrics; Ayurveda' }, { specializations: ['paediatrics', 'Ayurveda'] }],
  [{ services: 'X-Ray, xray, ICU' }, { services: ['x_ray', 'icu'] }],
])('reads %j', (values, expectedFields) => {
  expect(parseFacilityRow({ ...ROW, ...values })).toMatchObject(expectedFields);
});

test.each([
  [{ name: '' }, 'cell_empty'],
  [{ name: 'a'.repeat(101) }, 'cell_too_long'],
  [{ type: 'Gym' }, 'cell_invalid'],
  [{ lat: '' }, 'cell_empty'],
  [{ lat: '22.5 S' }, 'cell_invalid'],
  [{ phone: '9.00E+09' }, 'cell_invalid'],
  [{ hours: '9-5' }, 'cell_invalid_hours'],
  [{ lat: '28.63', lng: '77.22' }, 'row_outside_region'],
  [{ lat: '88.366', lng: '22.528' }, 'row_outside_region'],
])('refuses %j with %s', (values, reason) => {
  expect(() => parseFacilityRow({ ...ROW, ...values })).toThrow(
    expect.objectContaining({ reason })
  );
});
