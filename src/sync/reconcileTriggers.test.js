import { MINUTE_MS } from '@kushal/domain/common/time.js';
import { listDosesInRange } from '@kushal/domain/reminders/doses.js';
import { getLocalTime } from '@kushal/domain/reminders/localTime.js';

import {
  buildTestDoseLogs,
  buildTestReminder,
  parseLocalTime,
} from '../../tests/support/buildTestReminder.js';
import { INEXACT_DELAY_MS } from '../../tests/support/createNotifeeModel.js';
import { createReminderSimulation } from '../../tests/support/createReminderSimulation.js';

const START_TIME = parseLocalTime('2027-01-11 10:00');

const startSimulation = async (platform, reminders, settings = {}) => {
  const simulation = createReminderSimulation({ platform, startTime: START_TIME });
  Object.assign(simulation.device.settings, settings);
  simulation.sources.reminders = reminders.map(buildTestReminder);
  await simulation.startProcess();
  return simulation;
};

const listDeliveryTimes = async (simulation, localTime) => {
  await simulation.device.advanceTo(parseLocalTime(localTime));
  return simulation.listDeliveries().map(({ deliveredAt }) => deliveredAt);
};

describe.each(['android', 'ios'])('on %s', platform => {
  test('5 medicines 3 times a day fire for 90 days with the app never run again', async () => {
    const simulation = await startSimulation(
      platform,
      [0, 1, 2, 3, 4].map(index => ({
        id: `medicine${index}`,
        times: [`08:${index}0`, `14:${index}0`, `20:${index}0`],
      }))
    );
    simulation.device.removeHandlers();

    const deliveryTimes = await listDeliveryTimes(simulation, '2027-04-11 12:00');

    expect(simulation.device.listAlarmTimes()).toHaveLength(15);
    expect(deliveryTimes).toHaveLength(90 * 15);
  });

  test('a daily 17:00 reminder that starts tomorrow does not fire today', async () => {
    const simulation = await startSimulation(platform, [
      { times: ['17:00'], startDate: '2027-01-12' },
    ]);

    expect(await listDeliveryTimes(simulation, '2027-01-12 23:00')).toEqual([
      parseLocalTime('2027-01-12 17:00'),
    ]);
  });

  test("a course fires through its last day's 20:00 and never after", async () => {
    const course = { times: ['08:00', '20:00'], endDate: '2027-01-15' };
    const simulation = await startSimulation(platform, [course]);
    simulation.device.removeHandlers();

    const deliveryTimes = await listDeliveryTimes(simulation, '2027-03-01 00:00');

    expect(deliveryTimes).toHaveLength(9);
    expect(deliveryTimes.at(-1)).toBe(parseLocalTime('2027-01-15 20:00'));
  });

  test('editing 16:00 to 17:50 leaves one trigger', async () => {
    const simulation = await startSimulation(platform, [{ times: ['16:00'] }]);

    simulation.sources.reminders = [buildTestReminder({ times: ['17:50'] })];
    await simulation.reconcile();

    expect(simulation.device.listAlarmTimes()).toEqual([parseLocalTime('2027-01-11 17:50')]);
  });

  test('a dose taken early does not fire, and the next day does', async () => {
    const simulation = await startSimulation(platform, [{ times: ['10:30'] }]);

    simulation.sources.doseLogs = buildTestDoseLogs({ '2027-01-11 10:30': 'taken' });
    await simulation.reconcile();

    expect(await listDeliveryTimes(simulation, '2027-01-12 23:00')).toEqual([
      parseLocalTime('2027-01-12 10:30'),
    ]);
  });

  test('answering a dose in the app removes its displayed notification', async () => {
    const simulation = await startSimulation(platform, [{ times: ['10:30'] }]);
    await simulation.device.advanceTo(parseLocalTime('2027-01-11 10:35'));
    expect(simulation.device.listDisplayed()).toHaveLength(1);

    simulation.sources.doseLogs = buildTestDoseLogs({ '2027-01-11 10:30': 'taken' });
    await simulation.reconcile();

    expect(simulation.device.listDisplayed()).toEqual([]);
  });

  test('an unchanged plan schedules nothing again', async () => {
    const simulation = await startSimulation(platform, [
      {},
      { id: 'b', days: [2], times: ['09:00'] },
    ]);
    const createTrigger = jest.spyOn(simulation.device.notifee, 'createTriggerNotification');

    await simulation.device.advanceTo(parseLocalTime('2027-01-20 12:00'));
    await simulation.reconcile();

    expect(createTrigger).not.toHaveBeenCalled();
  });
});

test('a start after a force stop sets only the alarms that are still ahead', async () => {
  const course = { times: ['12:00', '13:00', '14:01'], endDate: '2027-01-11' };
  const simulation = await startSimulation('android', [course]);
  simulation.device.forceStop();
  await simulation.device.advanceTo(parseLocalTime('2027-01-11 13:30'));

  await simulation.startProcess();
  simulation.device.reboot();

  expect(simulation.device.listAlarmTimes()).toEqual([parseLocalTime('2027-01-11 14:01')]);
});

test('a start after a force stop sets a repeating alarm again', async () => {
  const simulation = await startSimulation('android', [{}]);
  simulation.device.forceStop();

  await simulation.startProcess();

  expect(simulation.device.listAlarmTimes()).toEqual([parseLocalTime('2027-01-12 08:00')]);
});

test('a repeating Android alarm keeps its time of day when the UTC offset changes', async () => {
  const simulation = await startSimulation('android', [{}]);

  const deliveryTimes = await listDeliveryTimes(simulation, '2027-04-01 00:00');

  expect(new Set(deliveryTimes.map(getLocalTime))).toEqual(new Set(['08:00']));
});

test('deliveries extend a long course on Android without the app being opened', async () => {
  const course = { times: ['08:00', '14:00', '20:00'], endDate: '2027-03-01' };
  const simulation = await startSimulation('android', [course]);
  const endTime = parseLocalTime('2027-04-01 00:00');

  expect(await listDeliveryTimes(simulation, '2027-04-01 00:00')).toEqual(
    listDosesInRange(simulation.sources.reminders, START_TIME, endTime).map(({ dueAt }) => dueAt)
  );
});

describe('without the exact-alarm permission', () => {
  const settings = { canUseExactAlarms: false };
  const dueAt = parseLocalTime('2027-01-11 10:30');

  test('a dose gets an inexact alarm', async () => {
    const { device } = await startSimulation('android', [{ times: ['10:30'] }], settings);

    expect(device.listAlarmTimes()).toEqual([dueAt + INEXACT_DELAY_MS]);
  });

  test('the alarm becomes exact after the grant', async () => {
    const simulation = await startSimulation('android', [{ times: ['10:30'] }], settings);

    simulation.device.settings.canUseExactAlarms = true;
    await simulation.reconcile();

    expect(simulation.device.listAlarmTimes()).toEqual([dueAt]);
  });

  test('reconciling does not cancel an alarm whose delivery is delayed', async () => {
    const course = { times: ['10:30'], endDate: '2027-01-11' };
    const simulation = await startSimulation('android', [course], settings);
    await simulation.device.advanceTo(dueAt + MINUTE_MS);

    await simulation.reconcile();

    expect(await listDeliveryTimes(simulation, '2027-01-11 12:00')).toHaveLength(1);
  });

  test('deleting a reminder cancels its alarm whose delivery is delayed', async () => {
    const simulation = await startSimulation('android', [{ times: ['10:30'] }], settings);
    await simulation.device.advanceTo(dueAt + MINUTE_MS);

    simulation.sources.reminders = [];
    await simulation.reconcile();

    expect(simulation.device.listAlarmTimes()).toEqual([]);
  });
});

test('one trigger that the system refuses does not stop the others', async () => {
  const simulation = await startSimulation('android', []);
  const error = new Error('Refused');
  jest.spyOn(simulation.device.notifee, 'createTriggerNotification').mockRejectedValueOnce(error);
  simulation.sources.reminders = [buildTestReminder({ times: ['12:00', '13:00'] })];

  await expect(simulation.reconcile()).rejects.toBe(error);

  expect(simulation.device.listAlarmTimes()).toHaveLength(1);
});
