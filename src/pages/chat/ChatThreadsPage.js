import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { chatApi } from '../../database/chat/chatApi.js';
import { usePagedLiveQuery } from '../../hooks/usePagedLiveQuery.js';
import { navigateToTab } from '../../routes/app.js';
import { CHAT_ROUTES } from '../../routes/chat.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { ThreadRow } from './ThreadRow.js';

/** A patient's threads, or the inbox in a doctor's tab. */
export const ChatThreadsPage = ({ navigation, route }) => {
  const { t } = useTranslation('chat');
  const side = route.name === CHAT_ROUTES.DOCTOR_CHATS ? 'doctor' : 'patient';
  const query = usePagedLiveQuery(chatApi.endpoints.watchThreads, { side });
  const renderThread = useCallback(({ item }) => <ThreadRow thread={item} side={side} />, [side]);
  const openDoctors = () => navigateToTab(navigation, DOCTOR_ROUTES.DOCTORS);

  return (
    <Page title={t('threads.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={renderThread}
        skeleton={<Skeleton leading="circle" />}
        emptyState={
          <EmptyState
            pictogram="chat"
            title={t('threads.emptyTitle')}
            message={t(`threads.emptyMessage.${side}`)}
            actionLabel={t('threads.findDoctor')}
            onAction={side === 'patient' ? openDoctors : undefined}
          />
        }
      />
    </Page>
  );
};
