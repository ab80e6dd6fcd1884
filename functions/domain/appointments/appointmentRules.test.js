import fc from 'fast-check';

import { getKolkataInstant, MINUTE_MS } from '../common/time.js';
import {
  canCancelAppointment,
  findBookingConflict,
  isChildProfile,
  isRequestExpired,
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

describe('for any sequence of changes', () => {
  const stepsArbitrary = fc.array(
    fc.record({
      actor: fc.constantFrom('doctor', 'patient', 'system'),
      choiceIndex: fc.nat(2),
      elapsedMinutes: fc.nat(90),
    }),
    { minLength: 1, maxLength: 12 }
  );

  const listChoices = (actor, appointment, now) => {
    if (actor === 'doctor') return listDoctorTransitions(appointment, now);
    if (actor === 'patient') return canCancelAppointment(appointment, now) ? ['cancelled'] : [];
    return isRequestExpired(appointment, now) ? ['declined'] : [];
  };

  /** Returns each `{ actor, status, now }` that `steps` apply to a request made 4 hours ahead. */
  const listChanges = steps => {
    const changes = [];
    let now = getTimeBeforeStart(240);
    for (const { actor, choiceIndex, elapsedMinutes } of steps) {
      now += elapsedMinutes * MINUTE_MS;
      const appointment = { start: START, status: changes.at(-1)?.status ?? 'requested' };
      const choices = listChoices(actor, appointment, now);
      const status = choices[choiceIndex % choices.length];
      if (status) changes.push({ actor, status, now });
    }
    return changes;
  };

  test('an appointment is answered once and ends once', () => {
    fc.assert(
      fc.property(stepsArbitrary, steps => {
        const statuses = listChanges(steps).map(({ status }) => status);

        expect(statuses.join()).toMatch(
          /^(|declined|cancelled|confirmed(,(cancelled|completed|no_show))?)$/
        );
      })
    );
  });

  test('no change happens outside its period', () => {
    const isOutsidePeriod = ({ actor, status, now }) => {
      const minutesToStart = (START - now) / MINUTE_MS;
      if (actor === 'patient') return minutesToStart < 120;
      if (actor === 'system') return minutesToStart > 30;
      if (status === 'confirmed') return minutesToStart <= 30;
      return ['completed', 'no_show'].includes(status) && minutesToStart > 0;
    };

    fc.assert(
      fc.property(stepsArbitrary, steps => {
        expect(listChanges(steps).filter(isOutsidePeriod)).toEqual([]);
      })
    );
  });
});
