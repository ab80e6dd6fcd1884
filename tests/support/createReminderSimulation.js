import { reconcileTriggers } from '../../src/sync/reconcileTriggers.js';
import { createNotifeeModel } from './createNotifeeModel.js';
import { createTestNotificationScheduler } from './createTestNotificationScheduler.js';

export const TEST_NOTIFICATION_LABELS = {
  channels: { doses: 'Medicine reminders', notices: 'Updates' },
  actions: { taken: 'Taken', snoozed: 'Snooze', skipped: 'Skip' },
  hiddenBody: 'Unlock to see',
};

const describeSubject = ({ kind }) => ({ title: kind, body: kind, category: 'dose', route: null });

/**
 * Runs the planner, the reconciler and the notifee adapter over the model of one platform, with no
 * store or screen. A test changes `sources`, then calls `reconcile` or `startProcess`.
 */
export const createReminderSimulation = ({ platform, startTime }) => {
  const device = createNotifeeModel({ platform, startTime });
  const sources = { reminders: [], doseLogs: {}, appointments: [] };
  let scheduler;

  const reconcile = async () => {
    await scheduler.configure(TEST_NOTIFICATION_LABELS);
    await reconcileTriggers({
      sources,
      describeSubject,
      scheduler,
      clock: { now: device.getTime },
    });
  };

  return {
    device,
    sources,
    reconcile,

    /** Starts the app in the foreground, and leaves it in the background. */
    startProcess: async () => {
      scheduler = createTestNotificationScheduler(device);
      scheduler.subscribe(reconcile);
      device.appState.currentState = 'active';
      await reconcile();
      device.appState.currentState = 'background';
    },

    /** Returns `{ deliveredAt, subject }` for each notification shown so far. */
    listDeliveries: () =>
      device.deliveries.map(({ deliveredAt, data }) => ({
        deliveredAt,
        subject: JSON.parse(data.payload).subject,
      })),
  };
};
