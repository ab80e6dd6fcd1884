import { reconciliationRequested } from '../reducers/reminders.js';

/** Shows the system's permission dialog, and resolves to the restrictions that remain. */
export const requestNotificationPermission =
  () =>
  async (dispatch, getState, { notificationScheduler }) => {
    await notificationScheduler.requestPermission();
    dispatch(reconciliationRequested());
    return notificationScheduler.listRestrictions();
  };

/** Opens the settings page for `restriction`, unless the permission dialog already lifts it. */
export const resolveRestriction =
  restriction =>
  async (dispatch, getState, { notificationScheduler }) => {
    if (restriction === 'notifications') {
      const restrictions = await dispatch(requestNotificationPermission());
      if (!restrictions.includes(restriction)) return;
    }
    await notificationScheduler.openSettings(restriction);
    dispatch(reconciliationRequested());
  };
