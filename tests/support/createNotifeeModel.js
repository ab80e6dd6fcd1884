import './registerNotifeeNativeModule.js';

import { DAY_MS, MINUTE_MS } from '@kushal/domain/common/time.js';
import {
  getLocalDay,
  getLocalInstant,
  getLocalTime,
  listLocalDays,
} from '@kushal/domain/reminders/localTime.js';
import {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
} from '@notifee/react-native';

const MAX_PENDING_COUNTS = { android: 50, ios: 64 };
const PERIODS_MS = { [RepeatFrequency.DAILY]: DAY_MS, [RepeatFrequency.WEEKLY]: 7 * DAY_MS };

/** How late the model delivers an inexact Android alarm. */
export const INEXACT_DELAY_MS = 10 * MINUTE_MS;

/** Android adds a fixed period to the timestamp. */
const getAndroidOccurrence = ({ timestamp, repeatFrequency }, after) => {
  const periodMs = PERIODS_MS[repeatFrequency];
  if (timestamp > after || !periodMs) return timestamp;
  return timestamp + (Math.floor((after - timestamp) / periodMs) + 1) * periodMs;
};

/** A repeating iOS trigger fires whenever the time, and for a weekly one the weekday, match. */
const getIosOccurrence = ({ timestamp, repeatFrequency }, after) => {
  if (!PERIODS_MS[repeatFrequency]) return timestamp;
  const isDaily = repeatFrequency === RepeatFrequency.DAILY;
  return listLocalDays(after, 8)
    .filter(({ weekday }) => isDaily || weekday === getLocalDay(timestamp).weekday)
    .map(({ date }) => getLocalInstant(date, getLocalTime(timestamp)))
    .find(instant => instant > after);
};

/**
 * Models notifee 9.1.8 on one platform, after its documentation and source. `notifee` is the
 * library's API; the other members inspect and drive the device. The clock follows Date.now()
 * until `startTime` or `advanceTo` sets it.
 */
export const createNotifeeModel = ({ platform = 'android', startTime = null } = {}) => {
  const isAndroid = platform === 'android';
  const settings = { isAuthorized: true, canUseExactAlarms: true, isBatteryOptimized: false };
  const appState = { currentState: 'active' };
  const storedTriggers = new Map();
  const alarmTimes = new Map();
  const displayed = new Map();
  const deliveries = [];
  const handlers = { foreground: null, background: null };
  let currentTime = startTime;

  const getTime = () => currentTime ?? Date.now();

  const setAlarm = id => {
    const { trigger } = storedTriggers.get(id);
    const isExact = trigger.alarmManager.type === AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
    if (!isAndroid) {
      alarmTimes.set(id, getIosOccurrence(trigger, getTime()));
    } else if (!isExact || settings.canUseExactAlarms) {
      const delayMs = isExact ? 0 : INEXACT_DELAY_MS;
      alarmTimes.set(id, getAndroidOccurrence(trigger, getTime()) + delayMs);
    }
  };

  const removeTrigger = id => {
    storedTriggers.delete(id);
    alarmTimes.delete(id);
  };

  const emitEvent = async (type, detail) => {
    const isActive = appState.currentState === 'active';
    // iOS does not run a background app for a delivery.
    if (!isAndroid && !isActive && type === EventType.DELIVERED) return;
    await handlers[isActive ? 'foreground' : 'background']?.({ type, detail });
  };

  const display = notification => {
    if (!settings.isAuthorized) return;
    displayed.set(notification.id, notification);
    deliveries.push({ ...notification, deliveredAt: getTime() });
  };

  const fireAlarm = async id => {
    const { notification, trigger } = storedTriggers.get(id);
    display(notification);
    if (PERIODS_MS[trigger.repeatFrequency]) setAlarm(id);
    else removeTrigger(id);
    await emitEvent(EventType.DELIVERED, { notification });
  };

  const findNextAlarm = () => [...alarmTimes].sort(([, first], [, second]) => first - second)[0];

  const notifee = {
    createChannels: jest.fn(),
    setNotificationCategories: jest.fn(),
    requestPermission: jest.fn(),
    openNotificationSettings: jest.fn(),
    openAlarmPermissionSettings: jest.fn(),
    openBatteryOptimizationSettings: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    isChannelBlocked: jest.fn(async () => false),
    isBatteryOptimizationEnabled: async () => isAndroid && settings.isBatteryOptimized,
    getNotificationSettings: async () => ({
      authorizationStatus: AuthorizationStatus[settings.isAuthorized ? 'AUTHORIZED' : 'DENIED'],
      android: {
        alarm: AndroidNotificationSetting[settings.canUseExactAlarms ? 'ENABLED' : 'DISABLED'],
      },
    }),
    createTriggerNotification: async (notification, trigger) => {
      if (trigger.timestamp <= getTime()) throw new Error('trigger.timestamp is not in the future');
      storedTriggers.set(notification.id, { notification, trigger });
      if (storedTriggers.size > MAX_PENDING_COUNTS[platform]) {
        throw new Error(`More than ${MAX_PENDING_COUNTS[platform]} triggers are pending`);
      }
      setAlarm(notification.id);
    },
    getTriggerNotifications: async () => [...storedTriggers.values()],
    cancelTriggerNotifications: async ids => ids.forEach(removeTrigger),
    displayNotification: async notification =>
      display({ id: `displayed-${deliveries.length}`, ...notification }),
    getDisplayedNotifications: async () =>
      [...displayed].map(([id, notification]) => ({ id, notification })),
    cancelDisplayedNotifications: async ids => ids.forEach(id => displayed.delete(id)),
    onBackgroundEvent: handler => {
      handlers.background = handler;
    },
    onForegroundEvent: handler => {
      handlers.foreground = handler;
      return () => {
        handlers.foreground = null;
      };
    },
  };

  return {
    notifee,
    platform,
    appState,
    getTime,
    settings,
    deliveries,
    listAlarmTimes: () => [...alarmTimes.values()].sort((first, second) => first - second),
    listDisplayed: () => [...displayed.values()],

    /** Fires, in order, every alarm up to and including `instant`. */
    advanceTo: async instant => {
      for (let alarm = findNextAlarm(); alarm?.[1] <= instant; alarm = findNextAlarm()) {
        currentTime = Math.max(getTime(), alarm[1]);
        await fireAlarm(alarm[0]);
      }
      currentTime = instant;
    },

    /** Presses a displayed notification, or its button `actionId`. */
    press: (notification, actionId = 'default') => {
      displayed.delete(notification.id);
      const type = actionId === 'default' ? EventType.PRESS : EventType.ACTION_PRESS;
      return emitEvent(type, { notification, pressAction: { id: actionId } });
    },

    /** Stops all events, as when the system never lets the app run again. */
    removeHandlers: () => Object.assign(handlers, { foreground: null, background: null }),

    /** Clears Android's alarms. notifee's database keeps its rows. */
    forceStop: () => alarmTimes.clear(),

    /** Sets every stored trigger again, as notifee's boot receiver does. */
    reboot: () => [...storedTriggers.keys()].forEach(setAlarm),
  };
};
