import { getRoomState } from './room.js';

const getInstant = time => Date.parse(`2027-01-11T${time}:00+05:30`);

const VISIT = { mode: 'video', status: 'confirmed', start: getInstant('10:00'), durationMin: 20 };

test.each([
  ['09:44', 'early'],
  ['09:45', 'waiting'],
  ['09:59', 'waiting'],
  ['10:00', 'open'],
  ['11:19', 'open'],
  ['11:20', 'closed'],
])('at %s the room of a 10:00 visit is %s', (time, expectedState) => {
  expect(getRoomState(VISIT, getInstant(time))).toBe(expectedState);
});

test.each([{ mode: 'clinic' }, { status: 'requested' }, { status: 'completed' }])(
  'has no open room for %j',
  fields => {
    expect(getRoomState({ ...VISIT, ...fields }, VISIT.start)).toBe('closed');
  }
);
