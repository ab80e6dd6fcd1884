import { limit, orderBy } from 'firebase/firestore';

import { queryOwnDocuments } from '../database/documents.js';
import { listenWithBackoff } from '../database/listenWithBackoff.js';

const RECENT_NOTIFICATION_COUNT = 5;

/** The receiving half of PushGateway. */
export const createFirestorePushGateway = firestore => ({
  /** Calls `onNotification` for each later notification. Returns a function that unregisters. */
  register: (userId, onNotification) => {
    const constraints = [orderBy('createdAt', 'desc'), limit(RECENT_NOTIFICATION_COUNT)];
    let knownIds = null;

    return listenWithBackoff(
      queryOwnDocuments({ firestore, userId }, 'notifications', ...constraints),
      {
        onData: notifications => {
          const newNotifications = notifications.filter(({ id }) => knownIds && !knownIds.has(id));
          knownIds = new Set(notifications.map(({ id }) => id));
          newNotifications.reverse().forEach(notification => onNotification(notification));
        },
      }
    );
  },
});
