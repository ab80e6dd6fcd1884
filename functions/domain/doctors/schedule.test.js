import { getKolkataInstant } from '../common/time.js';
import { findScheduleError, isWithinSchedule, removeExpiredExceptions } from './schedule.js';

const MONDAY = '2027-01-11';

const buildSession = (hours, fields) => {
  const [startTime, endTime] = hours.split('-');
  return { weekday: 1, startTime, endTime, durationMin: 20, mode: 'clinic', ...fields };
};

describe('findScheduleError', () => {
  const findError = (template, exceptions = []) =>
    findScheduleError({ template, exceptions }, 'paediatrician');

  test('accepts a session that starts when another ends', () => {
    expect(findError([buildSession('10:00-11:00'), buildSession('11:00-12:00')])).toBeNull();
  });

  test.each([
    ['sessions_overlap', [buildSession('10:00-11:00'), buildSession('10:40-12:00')]],
    ['session_ends_before_start', [buildSession('17:00-08:00')]],
    ['session_too_short', [buildSession('10:00-10:10')]],
    ['too_many_slots', [buildSession('00:00-23:00', { durationMin: 10 })]],
  ])('returns %s', (reason, template) => {
    expect(findError(template)).toBe(reason);
  });

  test('detects an overnight Saturday session that overlaps Sunday', () => {
    const template = [
      buildSession('22:00-08:00', { weekday: 6, emergency: true }),
      buildSession('07:00-09:00', { weekday: 0 }),
    ];

    expect(findError(template)).toBe('sessions_overlap');
  });

  test('detects an extra session that overlaps the template', () => {
    const extraSession = buildSession('10:30-11:30', { kind: 'extra', date: MONDAY });

    expect(findError([buildSession('10:00-11:00')], [extraSession])).toBe('sessions_overlap');
  });

  test.each([
    ['leave_ends_before_start', '2027-01-10'],
    ['invalid_date', '2027-02-30'],
  ])('returns %s for leave that ends on %s', (reason, endDate) => {
    expect(findError([], [{ kind: 'leave', date: MONDAY, endDate }])).toBe(reason);
  });

  test('refuses an emergency session of a cardiologist', () => {
    const template = [buildSession('10:00-11:00', { emergency: true })];

    expect(findScheduleError({ template, exceptions: [] }, 'cardiologist')).toBe(
      'paediatricians_only'
    );
  });
});

describe('isWithinSchedule', () => {
  const appointment = {
    start: getKolkataInstant(MONDAY, '10:15'),
    durationMin: 15,
    mode: 'clinic',
  };

  test.each([
    ['a session with another slot length', buildSession('10:00-11:00'), true],
    ['a session that ends during it', buildSession('10:00-10:20'), false],
    ['a session in another mode', buildSession('10:00-11:00', { mode: 'video' }), false],
  ])('for an appointment in %s', (description, session, expected) => {
    expect(isWithinSchedule(appointment, { template: [session], exceptions: [] })).toBe(expected);
  });
});

test('removes exceptions that ended before yesterday', () => {
  const exceptions = [{ date: '2027-01-09' }, { date: '2027-01-01', endDate: '2027-01-10' }];

  expect(removeExpiredExceptions(exceptions, getKolkataInstant(MONDAY))).toEqual([exceptions[1]]);
});
