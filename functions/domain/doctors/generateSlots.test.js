import fc from 'fast-check';

import { getKolkataInstant, toKolkataMoment } from '../common/time.js';
import { doIntervalsOverlap, generateSlots, getSlotInterval } from './generateSlots.js';
import { findScheduleError, SLOT_DURATIONS_MIN } from './schedule.js';

const MONDAY = '2027-01-11';

const buildSession = fields => ({
  weekday: 1,
  startTime: '10:00',
  endTime: '11:00',
  durationMin: 20,
  mode: 'clinic',
  emergency: false,
  ...fields,
});

const listStarts = ({ template = [buildSession()], exceptions = [], ...range }) =>
  generateSlots({ template, exceptions, fromDate: MONDAY, dayCount: 1, ...range }).map(
    ({ start }) => toKolkataMoment(start).format('DD HH:mm')
  );

test('returns each slot with its start as a Date in Asia/Kolkata', () => {
  const template = [buildSession({ durationMin: 60, mode: 'video' })];

  expect(generateSlots({ template, exceptions: [], fromDate: MONDAY, dayCount: 1 })).toEqual([
    { start: new Date('2027-01-11T04:30:00Z'), durationMin: 60, mode: 'video', emergency: false },
  ]);
});

test('leaves out a last slot that would end after the session', () => {
  expect(listStarts({ template: [buildSession({ durationMin: 45 })] })).toEqual(['11 10:00']);
});

test('repeats a session only on its weekday', () => {
  const template = [buildSession({ weekday: 0, durationMin: 60 })];

  expect(listStarts({ template, dayCount: 14 })).toEqual(['17 10:00', '24 10:00']);
});

test('includes the slots of an overnight session that began the day before', () => {
  const session = { weekday: 0, startTime: '23:00', endTime: '02:00', durationMin: 60 };

  expect(listStarts({ template: [buildSession(session)] })).toEqual(['11 00:00', '11 01:00']);
});

test('leaves out every day of leave, the last included', () => {
  const exceptions = [{ kind: 'leave', date: '2027-01-09', endDate: MONDAY }];

  expect(listStarts({ exceptions })).toEqual([]);
});

test('leaves out only the slots that overlap leave for part of a day', () => {
  const exceptions = [{ kind: 'leave', date: MONDAY, startTime: '10:30', endTime: '10:40' }];

  expect(listStarts({ exceptions })).toEqual(['11 10:00', '11 10:40']);
});

test('adds an extra session in time order', () => {
  const extraSession = buildSession({ startTime: '08:00', endTime: '08:20' });
  const exceptions = [{ ...extraSession, kind: 'extra', date: MONDAY }];

  expect(listStarts({ exceptions })).toEqual(['11 08:00', '11 10:00', '11 10:20', '11 10:40']);
});

test('gives ordered slots that never overlap, within the range, for any valid template', () => {
  const time = fc.nat(23).map(hour => `${String(hour).padStart(2, '0')}:00`);
  const session = fc.record({
    weekday: fc.nat(6),
    startTime: time,
    endTime: time,
    durationMin: fc.constantFrom(...SLOT_DURATIONS_MIN),
    emergency: fc.constant(true),
  });

  fc.assert(
    fc.property(fc.array(session, { maxLength: 4 }), template => {
      fc.pre(findScheduleError({ template, exceptions: [] }, 'paediatrician') === null);
      const intervals = generateSlots({ template, fromDate: MONDAY, dayCount: 7 }).map(
        getSlotInterval
      );
      return intervals.every(
        (interval, index) =>
          interval.start >= (intervals[index - 1]?.start ?? getKolkataInstant(MONDAY)) &&
          interval.start < getKolkataInstant('2027-01-18') &&
          (index === 0 || !doIntervalsOverlap(interval, intervals[index - 1]))
      );
    })
  );
});
