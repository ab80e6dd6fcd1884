import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  notificationsApi,
  useMarkNotificationsReadMutation,
} from '../../database/account/notificationsApi.js';
import { usePagedLiveQuery } from '../../hooks/usePagedLiveQuery.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { NotificationCard } from './NotificationCard.js';

/** Opening the inbox marks everything as read. What was unread keeps its tag until it closes. */
export const InboxPage = ({ navigation }) => {
  const { t } = useTranslation('account');
  const query = usePagedLiveQuery(notificationsApi.endpoints.watchNotifications);
  const [markAllRead] = useMarkNotificationsReadMutation();
  const [newIds, setNewIds] = useState([]);

  const unseenIds = (query.currentData ?? [])
    .filter(({ id, readAt }) => !readAt && !newIds.includes(id))
    .map(({ id }) => id);
  if (unseenIds.length > 0) setNewIds([...newIds, ...unseenIds]);

  useEffect(() => {
    if (newIds.length > 0) markAllRead();
  }, [newIds, markAllRead]);

  const renderItem = useCallback(
    ({ item }) => <NotificationCard notification={item} isNew={newIds.includes(item.id)} />,
    [newIds]
  );

  return (
    <Page title={t('inbox.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            pictogram="bell"
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
            actionLabel={t('actions.back')}
            onAction={navigation.goBack}
          />
        }
      />
    </Page>
  );
};
