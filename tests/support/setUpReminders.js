import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@kushal/domain/common/time.js';
import { getLocalTime } from '@kushal/domain/reminders/localTime.js';
import { act, waitFor } from '@testing-library/react-native';

import { selectHasLoadedReminders } from '../../src/selectors/reminders.js';
import { buildTestReminder } from './buildTestReminder.js';
import { setUpClient } from './setUpClient.js';

/** Returns the device's HH:mm at `minuteCount` minutes from now. */
export const getTimeFromNow = minuteCount => getLocalTime(Date.now() + minuteCount * MINUTE_MS);

/** Like `setUpClient`, for an account with reminders. */
export const setUpReminders = () => {
  const { server, renderApp } = setUpClient();

  /**
   * Stores `reminders` (fields for `buildTestReminder`) for a new user, and starts the app on a
   * phone that has never seen them. Adds `user`, `reminderIds` and the notifee model `phone`.
   */
  const renderWithReminders = async ({ reminders = [], user: existingUser, ...options } = {}) => {
    const user = existingUser ?? (await server.createUser());
    const documents = reminders.map(fields =>
      buildTestReminder({
        id: randomUUID(),
        userId: user.id,
        profileId: `${user.id}_self`,
        activeSince: Date.now() - 30 * MINUTE_MS,
        ...fields,
      })
    );
    await server.writeDocuments(
      Object.fromEntries(documents.map(({ id, ...fields }) => [`reminders/${id}`, fields]))
    );

    const app = await renderApp({ user, ...options });
    await waitFor(() => expect(selectHasLoadedReminders(app.store.getState())).toBe(true));
    const phone = app.services.notificationScheduler.device;
    return {
      ...app,
      user,
      phone,
      reminderIds: documents.map(({ id }) => id),
      waitForAlarms: count => waitFor(() => expect(phone.listAlarmTimes()).toHaveLength(count)),
      setOnline: isOnline => act(async () => app.services.networkMonitor.setOnline(isOnline)),
    };
  };

  return { server, renderWithReminders };
};
