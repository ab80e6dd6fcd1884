import fc from 'fast-check';

import { getKolkataInstant, MINUTE_MS } from '../common/time.js';
import {
  listBookableSlots,
  listEmergencySlots,
  listNearestSlots,
  packFreeSlots,
  unpackFreeSlots,
} from './freeSlots.js';

const getInstant = (time, day = 11) => getKolkataInstant(`2027-01-${day}`, time);
const getStarts = slots => slots.map(({ start }) => start);

const buildDoctor = (starts, { emergency = false, isOnCall = true } = {}) => ({
  pediatricEmergency: isOnCall,
  freeSlots: packFreeSlots(starts.map(start => ({ start, mode: 'clinic', emergency }))),
});

test('unpacks any slots that were packed, in time order', () => {
  const slot = fc.record({
    start: fc.nat(7 * 24 * 60).map(minute => getInstant('00:00') + minute * MINUTE_MS),
    mode: fc.constantFrom('clinic', 'video'),
    emergency: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.uniqueArray(slot, { selector: ({ start }) => start }), slots => {
      expect(unpackFreeSlots(packFreeSlots(slots))).toMatchObject(
        [...slots].sort((first, second) => first.start - second.start)
      );
    })
  );
});

describe('listBookableSlots', () => {
  test('ends booking 30 minutes before the start', () => {
    const doctor = buildDoctor([getInstant('10:29'), getInstant('10:30')]);

    expect(getStarts(listBookableSlots(doctor, getInstant('10:00')))).toEqual([
      getInstant('10:30'),
    ]);
  });

  test('ends with the seventh day', () => {
    const doctor = buildDoctor([getInstant('10:00', 17), getInstant('10:00', 18)]);

    expect(listBookableSlots(doctor, getInstant('23:00'))).toMatchObject([{ date: '2027-01-17' }]);
  });

  test('leaves out emergency slots', () => {
    const doctor = buildDoctor([getInstant('15:00')], { emergency: true });

    expect(listBookableSlots(doctor, getInstant('10:00'))).toEqual([]);
  });
});

describe('listEmergencySlots', () => {
  test.each([
    ['until it starts', getInstant('02:00'), getInstant('02:00'), 1],
    ['for the rest of today', getInstant('02:00'), getInstant('23:00'), 1],
    ['for 12 hours past midnight', getInstant('23:00'), getInstant('11:00', 12), 1],
    ['not beyond both limits', getInstant('23:00'), getInstant('11:30', 12), 0],
  ])('offers a slot %s', (description, now, start, expectedCount) => {
    const doctor = buildDoctor([start], { emergency: true });

    expect(listEmergencySlots(doctor, now)).toHaveLength(expectedCount);
  });

  test('offers nothing while the doctor is not on call', () => {
    const doctor = buildDoctor([getInstant('03:00')], { emergency: true, isOnCall: false });

    expect(listEmergencySlots(doctor, getInstant('02:00'))).toEqual([]);
  });
});

test('lists the nearest other slots in the same mode, in time order', () => {
  const slots = [
    ...[1, 4, 5, 7, 20].map(start => ({ start, mode: 'clinic' })),
    { start: 6, mode: 'video' },
  ];

  expect(getStarts(listNearestSlots(slots, { start: 5, mode: 'clinic' }, 3))).toEqual([1, 4, 7]);
});
