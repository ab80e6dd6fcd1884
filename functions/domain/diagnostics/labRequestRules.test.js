import { canAttachReport, canCompleteRequest, findVisitDateError } from './labRequestRules.js';

const MONDAY_AFTER_MIDNIGHT = Date.parse('2027-01-11T00:10:00+05:30');
const LAB = {
  open24h: false,
  hours: [{ weekdays: [1, 2, 3, 4, 5, 6], opensAt: '07:00', closesAt: '20:00' }],
};

test.each([
  ['2027-01-10', 'lab_date_past'],
  ['2027-01-11', null],
  ['2027-01-17', 'lab_closed'],
  ['2027-02-30', 'invalid_date'],
  ['2027-03-12', null],
  ['2027-03-13', 'lab_date_too_far'],
])('gives a visit on %s the error %s', (date, expectedReason) => {
  expect(findVisitDateError({ date, lab: LAB }, MONDAY_AFTER_MIDNIGHT)).toBe(expectedReason);
});

test.each([
  ['scheduled', '2027-01-11', true],
  ['scheduled', '2027-01-12', false],
  ['requested', '2027-01-11', false],
])('allows completing a %s request for %s: %s', (status, date, expected) => {
  expect(canCompleteRequest({ status, date }, MONDAY_AFTER_MIDNIGHT)).toBe(expected);
});

test('refuses a report for an anonymised request', () => {
  expect(canAttachReport({ status: 'done', reportRecordId: null, userId: null })).toBe(false);
});

test('refuses today once the lab has closed', () => {
  const now = Date.parse('2027-01-11T20:00:00+05:30');

  expect(findVisitDateError({ date: '2027-01-11', lab: LAB }, now)).toBe('lab_closed');
});
