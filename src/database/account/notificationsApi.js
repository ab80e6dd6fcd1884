import { limit, orderBy, where } from 'firebase/firestore';

import { api, defineCallable } from '../api.js';
import { defineLiveQuery } from '../defineLiveQuery.js';
import { queryOwnDocuments } from '../documents.js';

/** The badge shows 9+ above nine, so ten documents are enough. */
const UNREAD_LIMIT = 10;

export const notificationsApi = api.injectEndpoints({
  endpoints: builder => ({
    watchNotifications: defineLiveQuery(builder, ({ itemLimit }, context) =>
      queryOwnDocuments(context, 'notifications', orderBy('createdAt', 'desc'), limit(itemLimit))
    ),
    watchUnreadNotifications: defineLiveQuery(builder, (argument, context) =>
      queryOwnDocuments(context, 'notifications', where('readAt', '==', null), limit(UNREAD_LIMIT))
    ),
    markNotificationsRead: defineCallable(builder, 'markNotificationsRead'),
  }),
});

export const { useMarkNotificationsReadMutation, useWatchUnreadNotificationsQuery } =
  notificationsApi;
