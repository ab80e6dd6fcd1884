import { DAY_MS, MINUTE_MS } from '@kushal/domain/common/time.js';
import { getDoseId } from '@kushal/domain/reminders/doses.js';
import { WEEKDAYS } from '@kushal/domain/reminders/limits.js';
import fc from 'fast-check';
import moment from 'moment';

import { buildTestReminder, parseLocalTime } from '../../tests/support/buildTestReminder.js';
import { INEXACT_DELAY_MS } from '../../tests/support/createNotifeeModel.js';
import { createReminderSimulation } from '../../tests/support/createReminderSimulation.js';

// The 90 days contain no daylight saving change, as in India.
const START_TIME = parseLocalTime('2027-04-05 06:15');
const DAY_COUNT = 90;
const END_TIME = START_TIME + DAY_COUNT * DAY_MS;
const REMINDER_IDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];
// Operations run at a quarter past the hour, when no alarm is due or running late.
const TIMES = ['00:00', '08:00', '08:30', '13:00', '17:50', '20:00', '23:30'];

const scheduleArbitrary = fc.record({
  profileId: fc.constantFrom('self', 'baba'),
  times: fc.subarray(TIMES, { minLength: 1, maxLength: 4 }),
  days: fc.oneof(fc.constant(WEEKDAYS), fc.subarray(WEEKDAYS, { minLength: 1 })),
  startOffset: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 20 })),
  courseLength: fc.option(fc.integer({ min: 0, max: 100 }), { freq: 2 }),
});

const buildOperationArbitrary = types =>
  fc.record({
    type: fc.constantFrom(...types),
    id: fc.constantFrom(...REMINDER_IDS),
    hourOffset: fc.integer({ min: 0, max: DAY_COUNT * 24 - 1 }),
    schedule: scheduleArbitrary,
  });

const scenarioArbitrary = fc.record({
  schedules: fc.array(scheduleArbitrary, { minLength: 1, maxLength: REMINDER_IDS.length }),
  operations: fc.array(
    buildOperationArbitrary(['save', 'delete', 'toggle', 'takeEarly', 'reboot', 'forceStop']),
    { maxLength: 12 }
  ),
});

const formatDate = (instant, dayOffset = 0) =>
  moment(instant).add(dayOffset, 'days').format('YYYY-MM-DD');

const buildReminder = (id, { startOffset, courseLength, ...schedule }, now) =>
  buildTestReminder({
    id,
    ...schedule,
    startDate: formatDate(now, startOffset),
    endDate: courseLength === null ? null : formatDate(now, startOffset + courseLength),
  });

/** The oracle: lists the unanswered doses in (`from`, `to`] without the planner's own code. */
const listExpectedDoses = ({ reminders, doseLogs }, from, to) =>
  Array.from({ length: Math.ceil((to - from) / DAY_MS) + 1 }, (_, index) => formatDate(from, index))
    .flatMap(date =>
      reminders
        .filter(({ active, days }) => active && days.includes(new Date(date).getUTCDay()))
        .filter(({ startDate, endDate }) => startDate <= date && date <= (endDate ?? date))
        .flatMap(({ id, profileId, times }) =>
          times.map(time => ({
            logId: getDoseId(id, date, time),
            id,
            profileId,
            dueAt: parseLocalTime(`${date} ${time}`),
          }))
        )
    )
    .filter(({ logId, dueAt }) => from < dueAt && dueAt <= to && !doseLogs[logId])
    .sort((first, second) => first.dueAt - second.dueAt);

const applyOperation = async ({ device, sources, startProcess }, { type, id, schedule }) => {
  const now = device.getTime();
  const others = sources.reminders.filter(reminder => reminder.id !== id);
  const target = sources.reminders.find(reminder => reminder.id === id);
  const [nextDose] = listExpectedDoses(sources, now, now + 60 * MINUTE_MS);
  const changes = {
    save: { reminders: [...others, buildReminder(id, schedule, now)] },
    delete: { reminders: others },
    toggle: target && { reminders: [...others, { ...target, active: !target.active }] },
    takeEarly: nextDose && {
      doseLogs: { ...sources.doseLogs, [nextDose.logId]: { status: 'taken' } },
    },
  };
  Object.assign(sources, changes[type]);
  if (type === 'reboot') device.reboot();
  if (type === 'forceStop' && device.platform === 'android') device.forceStop();
  await startProcess();
};

/**
 * Asserts that `deliveries` hold exactly one notification for each profile and time of
 * `expectedDoses`, naming either all of its medicines or none. From a request to open the app
 * onwards doses may be missing, but none may be wrong.
 */
const assertDeliveries = ({ deliveries, expectedDoses, delayMs }) => {
  const renewal = deliveries.find(({ subject }) => subject.kind === 'renewal');
  const coverageEnd = renewal ? renewal.deliveredAt - delayMs : Infinity;
  const unmatchedGroups = new Map();
  for (const { id, profileId, dueAt } of expectedDoses) {
    const key = `${profileId} ${dueAt}`;
    unmatchedGroups.set(key, { dueAt, ids: [...(unmatchedGroups.get(key)?.ids ?? []), id] });
  }

  for (const { deliveredAt, subject } of deliveries.filter(delivery => delivery !== renewal)) {
    const key = `${subject.profileId} ${deliveredAt - delayMs}`;
    const expectedIds = unmatchedGroups.get(key)?.ids.sort();
    expect([expectedIds, expectedIds && []]).toContainEqual([...subject.reminderIds].sort());
    unmatchedGroups.delete(key);
  }

  expect([...unmatchedGroups.values()].filter(({ dueAt }) => dueAt < coverageEnd)).toEqual([]);
  return Boolean(renewal);
};

test.each([
  { platform: 'android', isExact: true, runsInBackground: true },
  { platform: 'android', isExact: false, runsInBackground: true },
  { platform: 'android', isExact: true, runsInBackground: false },
  { platform: 'ios', isExact: true, runsInBackground: false },
])('over 90 days no dose is missed, repeated or fired after deletion: %j', async options => {
  const { platform, isExact, runsInBackground } = options;

  const runScenario = async ({ schedules, operations }) => {
    const simulation = createReminderSimulation({ platform, startTime: START_TIME });
    const { device, sources } = simulation;
    device.settings.canUseExactAlarms = isExact;
    sources.reminders = schedules.map((schedule, index) =>
      buildReminder(REMINDER_IDS[index], schedule, START_TIME)
    );
    await simulation.startProcess();

    const runUntil = async instant => {
      if (!runsInBackground) device.removeHandlers();
      const expectedDoses = listExpectedDoses(sources, device.getTime(), instant);
      await device.advanceTo(instant);
      const deliveries = simulation.listDeliveries();
      device.deliveries.length = 0;
      const delayMs = isExact ? 0 : INEXACT_DELAY_MS;
      const hasRenewal = assertDeliveries({ deliveries, expectedDoses, delayMs });
      expect(hasRenewal && runsInBackground).toBe(false);
    };

    for (const operation of [...operations].sort((a, b) => a.hourOffset - b.hourOffset)) {
      await runUntil(START_TIME + operation.hourOffset * 60 * MINUTE_MS);
      await applyOperation(simulation, operation);
    }
    await runUntil(END_TIME);
  };

  await fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
    // Shrinking replays 90 days for each candidate and takes minutes; the seed reproduces a failure.
    endOnFailure: true,
    // In the background each of some 500 deliveries in a run reconciles again.
    numRuns: runsInBackground ? 3 : 50,
  });
});
