import { addScheduleEntry, groupWeeklySessions, removeScheduleEntry } from './editSchedule.js';
import { EMPTY_SCHEDULE } from './schedule.js';

const MORNINGS = { startTime: '10:00', endTime: '12:00', mode: 'clinic', weekdays: [1, 3] };
const EVENINGS = { ...MORNINGS, startTime: '18:00', endTime: '20:00' };
const EXTRA_MORNING = { ...MORNINGS, weekdays: undefined, kind: 'extra', date: '2027-01-12' };

const buildSchedule = (...entries) => entries.reduce(addScheduleEntry, EMPTY_SCHEDULE);

test('groups the sessions that were added, in time order', () => {
  expect(groupWeeklySessions(buildSchedule(EVENINGS, MORNINGS).template)).toEqual([
    MORNINGS,
    EVENINGS,
  ]);
});

test('adds the same hours on another weekday to their group', () => {
  const { template } = buildSchedule(MORNINGS, { ...MORNINGS, weekdays: [2] });

  expect(groupWeeklySessions(template)).toEqual([{ ...MORNINGS, weekdays: [1, 2, 3] }]);
});

test.each([MORNINGS, EXTRA_MORNING])('adds nothing for a repeated entry', entry => {
  expect(buildSchedule(entry, entry)).toEqual(buildSchedule(entry));
});

test('removes a weekly group and keeps an extra session with the same hours', () => {
  expect(removeScheduleEntry(buildSchedule(MORNINGS, EXTRA_MORNING), MORNINGS)).toEqual(
    buildSchedule(EXTRA_MORNING)
  );
});
