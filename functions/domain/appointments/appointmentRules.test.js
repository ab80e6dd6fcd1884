import { getKolkataInstant, MINUTE_MS } from '../common/time.js';
import {
  canCancelAppointment,
  findBookingConflict,
  isChildProfile,
  listDoctorTransitions,
} from './appointmentRules.js';

const START = getKolkataInstant('2027-01-11', '10:00');

const getTimeBeforeStart = minuteCount => START - minuteCount * MINUTE_MS;

const buildAppointment = fields => ({
  profileId: 'self',
  start: START,
  durationMin: 20,
  status: 'confirmed',
  emergency: false,
  ...fields,
});

test.each([
  ['confirmed', 120, true],
  ['confirmed', 119, false],
  ['requested', 119, false],
  ['declined', 600, false],
])('cancelling a %s appointment %i minutes before the start: %s', (status, minutes, expected) => {
  expect(canCancelAppointment(buildAppointment({ status }), getTimeBeforeStart(minutes))).toBe(
    expected
  );
});

test.each([
  ['requested', 31, ['confirmed', 'declined']],
  ['requested', 30, ['declined']],
  ['confirmed', 1, ['cancelled']],
  ['confirmed', 0, ['completed', 'no_show', 'cancelled']],
  ['completed', -60, []],
])('a doctor moves a %s appointment %i minutes before the start to %j', (status, minutes, next) => {
  expect(listDoctorTransitions(buildAppointment({ status }), getTimeBeforeStart(minutes))).toEqual(
    next
  );
});

test.each([
  [{ dob: '2009-01-12', relation: 'other' }, true],
  [{ dob: '2009-01-11', relation: 'child' }, false],
  [{ dob: null, relation: 'child' }, true],
  [{ dob: null, relation: 'self' }, false],
])('isChildProfile(%j) is %s', (profile, expected) => {
  expect(isChildProfile(profile, START)).toBe(expected);
});

describe('findBookingConflict', () => {
  const buildOthers = (count, status) =>
    Array.from({ length: count }, () => buildAppointment({ status, profileId: 'parent' }));

  test('refuses an overlap for the same profile', () => {
    const other = buildAppointment({ start: getTimeBeforeStart(10) });

    expect(findBookingConflict(buildAppointment(), [other])).toBe('appointment_overlaps');
  });

  test('allows a booking that needs no answer beside five requests', () => {
    expect(findBookingConflict(buildAppointment(), buildOthers(5, 'requested'))).toBeNull();
  });

  test('refuses a twenty-first upcoming appointment', () => {
    expect(findBookingConflict(buildAppointment(), buildOthers(20, 'confirmed'))).toBe(
      'too_many_appointments'
    );
  });

  test('allows an emergency booking beyond the limits', () => {
    const booking = buildAppointment({ emergency: true });

    expect(findBookingConflict(booking, buildOthers(20, 'requested'))).toBeNull();
  });

  test('refuses a second emergency booking for one child', () => {
    const booking = buildAppointment({ emergency: true });

    expect(findBookingConflict(booking, [booking])).toBe('emergency_booked');
  });
});
