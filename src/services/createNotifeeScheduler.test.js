import { TEST_NOTIFICATION_LABELS } from '../../tests/support/createReminderSimulation.js';

const ROUTE = { name: 'Reminders', params: { profileId: 'self' } };

const buildTrigger = fields => ({
  id: 'dose',
  fireAt: Date.now() + 60000,
  repeat: 'daily',
  subject: { kind: 'dose' },
  title: 'Time for your medicine',
  body: 'Metformin 500 mg',
  category: 'dose',
  route: ROUTE,
  ...fields,
});

/** Loads notifee's own JavaScript, with its validators, over a recording native module. */
const loadScheduler = async (platform, settings = {}) => {
  jest.resetModules();
  const reactNative = jest.requireActual('react-native');
  const native = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannels: jest.fn(),
    createTriggerNotification: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(),
    getNotificationSettings: async () => ({
      authorizationStatus: 1,
      android: { alarm: 1 },
      ios: {},
      ...settings,
    }),
    isBatteryOptimizationEnabled: jest.fn(async () => false),
    isChannelBlocked: jest.fn(async () => false),
    openAlarmPermissionSettings: jest.fn(),
    openBatteryOptimizationSettings: jest.fn(),
    openNotificationSettings: jest.fn(),
    setNotificationCategories: jest.fn(),
  };
  reactNative.Platform.OS = platform;
  reactNative.NativeModules.NotifeeApiModule = native;
  const registerHeadlessTask = jest.spyOn(reactNative.AppRegistry, 'registerHeadlessTask');

  const scheduler = jest.requireActual('./createNotifeeScheduler.js').createNotifeeScheduler();
  await scheduler.configure(TEST_NOTIFICATION_LABELS);

  const scheduleTrigger = async fields => {
    await scheduler.schedule(buildTrigger(fields));
    const [notification, trigger] = native.createTriggerNotification.mock.lastCall;
    return { notification, trigger };
  };
  const runHeadlessTask = event => {
    const tasks = Object.fromEntries(registerHeadlessTask.mock.calls);
    return tasks['app.notifee.notification-event']()(event);
  };
  return { scheduler, native, reactNative, scheduleTrigger, runHeadlessTask };
};

describe('on Android', () => {
  test('schedules an exact alarm that fires in Doze', async () => {
    const { scheduleTrigger } = await loadScheduler('android');

    expect((await scheduleTrigger()).trigger).toMatchObject({
      repeatFrequency: 1,
      alarmManager: { type: 3 },
    });
  });

  test('schedules an inexact alarm that fires in Doze when exact alarms are denied', async () => {
    const { scheduleTrigger } = await loadScheduler('android', { android: { alarm: 0 } });

    expect((await scheduleTrigger()).trigger.alarmManager).toEqual({ type: 1 });
  });

  test('posts a private notification on a channel that it created', async () => {
    const { scheduleTrigger, native } = await loadScheduler('android');

    const { android } = (await scheduleTrigger()).notification;

    expect(android.visibility).toBe(0);
    expect(native.createChannels).toHaveBeenCalledWith(
      expect.arrayContaining([expect.objectContaining({ id: android.channelId, importance: 4 })])
    );
  });

  test('opens the app from the notification but not from its buttons', async () => {
    const { scheduleTrigger } = await loadScheduler('android');

    const { pressAction, actions } = (await scheduleTrigger()).notification.android;

    expect(pressAction.launchActivity).toBe('default');
    expect(actions.map(action => action.pressAction)).toEqual([
      { id: 'taken' },
      { id: 'snoozed' },
      { id: 'skipped' },
    ]);
  });

  test('offers only snooze for a group of doses', async () => {
    const { scheduleTrigger } = await loadScheduler('android');

    const { notification } = await scheduleTrigger({ category: 'doseGroup' });

    expect(notification.android.actions).toMatchObject([{ title: 'Snooze' }]);
  });

  test('escapes markup in a medicine name', async () => {
    const { scheduleTrigger } = await loadScheduler('android');

    const { notification } = await scheduleTrigger({ body: 'Insulin if sugar <200 & fed' });

    expect(notification.body).toBe('Insulin if sugar &lt;200 &amp; fed');
  });

  test('passes a button press from the headless task to the listener', async () => {
    const { scheduler, scheduleTrigger, runHeadlessTask } = await loadScheduler('android');
    const { notification } = await scheduleTrigger();
    const listener = jest.fn();
    scheduler.subscribe(listener);

    await runHeadlessTask({ type: 2, detail: { notification, pressAction: { id: 'taken' } } });

    expect(listener.mock.calls).toEqual([
      [{ type: 'action', actionId: 'taken', subject: { kind: 'dose' }, route: ROUTE }],
    ]);
  });

  test('ignores the event that scheduling a trigger emits', async () => {
    const { scheduler, scheduleTrigger, runHeadlessTask } = await loadScheduler('android');
    const { notification } = await scheduleTrigger();
    const listener = jest.fn();
    scheduler.subscribe(listener);

    await runHeadlessTask({ type: 7, detail: { notification } });

    expect(listener).not.toHaveBeenCalled();
  });

  test('returns the route of the notice that launched the app', async () => {
    const { scheduler, native } = await loadScheduler('android');
    await scheduler.displayNow({ title: 'Order packed', body: 'K-20418', route: ROUTE });
    const [notification] = native.displayNotification.mock.lastCall;
    native.getInitialNotification.mockResolvedValue({ notification });

    expect(await scheduler.getInitialRoute()).toEqual(ROUTE);
  });

  test('lists a blocked channel, denied exact alarms and battery optimisation', async () => {
    const { scheduler, native } = await loadScheduler('android', { android: { alarm: 0 } });
    native.isChannelBlocked.mockResolvedValue(true);
    native.isBatteryOptimizationEnabled.mockResolvedValue(true);

    expect(await scheduler.listRestrictions()).toEqual(['notifications', 'exactAlarms', 'battery']);
  });

  test.each([
    ['notifications', 'openNotificationSettings'],
    ['exactAlarms', 'openAlarmPermissionSettings'],
    ['battery', 'openBatteryOptimizationSettings'],
  ])('opens the settings page for %s', async (restriction, methodName) => {
    const { scheduler, native } = await loadScheduler('android');

    await scheduler.openSettings(restriction);

    expect(native[methodName]).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  test('schedules a time-sensitive notification in a category that it registered', async () => {
    const { scheduleTrigger, native } = await loadScheduler('ios');

    const { ios } = (await scheduleTrigger()).notification;

    const [categories] = native.setNotificationCategories.mock.lastCall;
    expect(ios.interruptionLevel).toBe('timeSensitive');
    expect(categories.find(({ id }) => id === ios.categoryId)).toMatchObject({
      hiddenPreviewsBodyPlaceholder: 'Unlock to see',
      actions: ['taken', 'snoozed', 'skipped'].map(id => ({ id, foreground: false })),
    });
  });

  test('registers the buttons again in a new language', async () => {
    const { scheduler, native } = await loadScheduler('ios');

    await scheduler.configure({ ...TEST_NOTIFICATION_LABELS, hiddenBody: 'দেখতে ফোন খুলুন' });

    expect(native.setNotificationCategories).toHaveBeenCalledTimes(2);
  });

  test('lists only denied notifications as a restriction', async () => {
    const { scheduler } = await loadScheduler('ios', { authorizationStatus: 0 });

    expect(await scheduler.listRestrictions()).toEqual(['notifications']);
  });

  test("opens the app's page in Settings", async () => {
    const { scheduler, reactNative } = await loadScheduler('ios');

    await scheduler.openSettings('notifications');

    expect(reactNative.Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
