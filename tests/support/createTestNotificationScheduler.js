import './registerNotifeeNativeModule.js';

import { createNotifeeScheduler } from '../../src/services/createNotifeeScheduler.js';
import { createNotifeeModel } from './createNotifeeModel.js';

/** Returns the phone's scheduler over a model of notifee, which is its `device` member. */
export const createTestNotificationScheduler = (device = createNotifeeModel()) => ({
  ...createNotifeeScheduler(device),
  device,
});
