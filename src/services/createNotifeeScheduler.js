import { DAY_MS } from '@kushal/domain/common/time.js';
import notifeeModule, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { AppState, Linking, Platform } from 'react-native';

import {
  buildAndroidChannels,
  buildAndroidNotification,
  buildIosCategories,
  buildIosNotification,
  DOSE_CHANNEL_ID,
} from './buildNotifeeNotification.js';

/** An iOS repeating trigger matches only the time and weekday of its timestamp. */
const LIMITS = {
  android: { maxTriggerCount: 50, canDelayRepeats: true },
  ios: { maxTriggerCount: 64, canDelayRepeats: false },
};

const REPEATS = {
  daily: { frequency: RepeatFrequency.DAILY, periodMs: DAY_MS },
  weekly: { frequency: RepeatFrequency.WEEKLY, periodMs: 7 * DAY_MS },
};

const EVENT_TYPES = {
  [EventType.DELIVERED]: 'delivered',
  [EventType.PRESS]: 'pressed',
  [EventType.ACTION_PRESS]: 'action',
};

const readPayload = notification => JSON.parse(notification?.data?.payload ?? '{}');

/**
 * Identifies what a trigger will show and when. It stays the same while a repeating trigger runs,
 * and changes with the text, the alarm type, a postponed start or the device's UTC offset.
 */
const buildSignature = ({ fireAt, repeat, ...content }, isExact, now) => {
  const periodMs = REPEATS[repeat]?.periodMs;
  const isRunning = repeat && fireAt - periodMs <= now;
  return JSON.stringify([isRunning ? fireAt % periodMs : fireAt, repeat, isExact, content]);
};

/** Returns the latest occurrence of a trigger at or before `now`, or null before its first. */
const getLatestOccurrence = ({ fireAt, repeat }, now) => {
  if (fireAt > now) return null;
  return repeat ? now - ((now - fireAt) % REPEATS[repeat].periodMs) : fireAt;
};

/**
 * The phone's NotificationScheduler. docs/features/reminders.md lists its methods, and the
 * behaviour of notifee that they work around.
 */
export const createNotifeeScheduler = ({
  notifee = notifeeModule,
  platform = Platform.OS,
  appState = AppState,
  getTime = Date.now,
} = {}) => {
  const isAndroid = platform === 'android';
  const armedIds = new Set();
  const deliveryTimes = new Map();
  let labels;
  let isExact = true;

  const buildNotification = (content, payload) => ({
    ...(isAndroid ? buildAndroidNotification(content, labels) : buildIosNotification(content)),
    data: { payload: JSON.stringify(payload) },
  });

  // Without the permission, notifee records an exact trigger but sets no alarm.
  const getAlarmType = () =>
    isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  const canUseExactAlarms = settings =>
    !isAndroid || settings.android.alarm !== AndroidNotificationSetting.DISABLED;

  const readPendingTrigger = ({ notification }) => {
    const { id } = notification;
    const payload = readPayload(notification);
    const pending = { id, subject: payload.subject, signature: payload.signature, overdueAt: null };
    if (!isAndroid) return pending;
    // Android lists notifee's database, which keeps its rows after a force stop clears the alarms.
    // The app then starts in the foreground, so there an alarm of an earlier process is set again.
    if (appState.currentState === 'active' && !armedIds.has(id)) {
      return { ...pending, signature: null };
    }
    const occurrence = getLatestOccurrence(payload, getTime());
    return deliveryTimes.get(id) >= occurrence ? pending : { ...pending, overdueAt: occurrence };
  };

  return {
    limits: LIMITS[platform],

    configure: async newLabels => {
      isExact = canUseExactAlarms(await notifee.getNotificationSettings());
      if (JSON.stringify(newLabels) === JSON.stringify(labels)) return;
      if (isAndroid) await notifee.createChannels(buildAndroidChannels(newLabels));
      else await notifee.setNotificationCategories(buildIosCategories(newLabels));
      labels = newLabels;
    },

    getSignature: trigger => buildSignature(trigger, isExact, getTime()),

    listPending: async () => (await notifee.getTriggerNotifications()).map(readPendingTrigger),

    schedule: async trigger => {
      const { id, fireAt, repeat, subject, route } = trigger;
      const signature = buildSignature(trigger, isExact, getTime());
      await notifee.createTriggerNotification(
        { id, ...buildNotification(trigger, { fireAt, repeat, subject, route, signature }) },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAt,
          repeatFrequency: repeat ? REPEATS[repeat].frequency : RepeatFrequency.NONE,
          alarmManager: { type: getAlarmType() },
        }
      );
      armedIds.add(id);
    },

    cancel: ids => notifee.cancelTriggerNotifications(ids),

    listDisplayed: async () =>
      (await notifee.getDisplayedNotifications()).map(({ id, notification }) => ({
        id,
        subject: readPayload(notification).subject,
      })),

    dismiss: ids => notifee.cancelDisplayedNotifications(ids),

    displayNow: ({ title, body, route }) =>
      notifee.displayNotification(
        buildNotification({ title, body, category: 'notice' }, { route })
      ),

    listRestrictions: async () => {
      const settings = await notifee.getNotificationSettings();
      const isRestricted = {
        notifications:
          settings.authorizationStatus !== AuthorizationStatus.AUTHORIZED ||
          (await notifee.isChannelBlocked(DOSE_CHANNEL_ID)),
        exactAlarms: !canUseExactAlarms(settings),
        battery: await notifee.isBatteryOptimizationEnabled(),
      };
      return Object.keys(isRestricted).filter(restriction => isRestricted[restriction]);
    },

    requestPermission: () => notifee.requestPermission(),

    openSettings: restriction => {
      if (!isAndroid) return Linking.openSettings();
      if (restriction === 'exactAlarms') return notifee.openAlarmPermissionSettings();
      if (restriction === 'battery') return notifee.openBatteryOptimizationSettings();
      return notifee.openNotificationSettings();
    },

    // iOS reports the press that launches the app as an ordinary event.
    getInitialRoute: async () => {
      const initial = isAndroid ? await notifee.getInitialNotification() : null;
      return readPayload(initial?.notification).route ?? null;
    },

    subscribe: listener => {
      const handleEvent = async ({ type, detail: { notification, pressAction } }) => {
        if (!EVENT_TYPES[type]) return;
        deliveryTimes.set(notification.id, getTime());
        const { subject, route } = readPayload(notification);
        await listener({ type: EVENT_TYPES[type], actionId: pressAction?.id, subject, route });
      };
      notifee.onBackgroundEvent(handleEvent);
      return notifee.onForegroundEvent(handleEvent);
    },
  };
};
