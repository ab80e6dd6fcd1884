import { getQueryKey, listSearchKeys, startsWithDoctorTerm } from './searchKeys.js';

const searchKeys = listSearchKeys({ name: 'Farida Sen', clinicLocality: 'Park Circus' });
const SPECIALIZATION_TERMS = { cardiologist: 'Cardiologist heart bp', diabetologist: 'thyroid' };

test.each(['Sen', 'farid', 'Farida Sen', 'park', 'ফরিদা'])('holds the key of "%s"', text => {
  expect(searchKeys).toContain(getQueryKey(text));
});

test.each(['par', 'para', 'parac', 'paracetamol', '...'])('lacks the key of "%s"', text => {
  expect(searchKeys).not.toContain(getQueryKey(text));
});

test.each([
  ['Dr. Far', true],
  ['bp', true],
  ['cardi', true],
  ['car', false],
  ['thyronorm', false],
  ['', false],
])('whether "%s" starts with a doctor term is %s', (text, expected) => {
  expect(startsWithDoctorTerm(text, SPECIALIZATION_TERMS)).toBe(expected);
});
