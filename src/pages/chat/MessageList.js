import { buildThreadId } from '@kushal/domain/chat/threads.js';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { chatApi } from '../../database/chat/chatApi.js';
import { usePagedLiveQuery } from '../../hooks/usePagedLiveQuery.js';
import { useQueryStatus } from '../../hooks/useQueryStatus.js';
import { selectUnsentMessages } from '../../selectors/chat.js';
import { selectUserId } from '../../selectors/session.js';
import { SPACING } from '../../styles/tokens.js';
import { Button } from '../../widgets/Button.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Notice } from '../../widgets/Notice.js';
import { QueryView } from '../../widgets/QueryView.js';
import { buildMessageRows } from './buildMessageRows.js';
import { MessageRow } from './MessageRow.js';
import { MessageSkeleton } from './MessageSkeleton.js';
import { useReadReceipts } from './useReadReceipts.js';

const PAGE_SIZE = 30;

const getRowKey = row => row.id;

/** Rendered above the oldest row while earlier messages load or cannot be loaded. */
const HistoryStatus = ({ query }) => {
  const { t } = useTranslation('chat');
  const { status } = useQueryStatus(query);

  if (status === 'loading' || query.isFetchingNextPage) return <MessageSkeleton pairCount={1} />;
  return (
    query.isError && (
      <Notice message={t('historyUnavailable')}>
        <Button isCompact variant="outlined" label={t('actions.retry')} onPress={query.refetch} />
      </Notice>
    )
  );
};

/** A thread's history with the outbox's messages, newest at the bottom. */
export const MessageList = ({ participants, side, closedReason }) => {
  const { t } = useTranslation('chat');
  const listRef = useRef(null);
  const userId = useSelector(selectUserId);
  const unsentMessages = useSelector(state =>
    selectUnsentMessages(state, buildThreadId(participants))
  );
  const query = usePagedLiveQuery(chatApi.endpoints.watchMessages, participants, {
    pageSize: PAGE_SIZE,
  });
  const rows = useMemo(
    () => buildMessageRows(unsentMessages, query.currentData),
    [unsentMessages, query.currentData]
  );
  useReadReceipts(participants, query.currentData);

  const newestUnsentId = unsentMessages[0]?.id;
  useEffect(() => {
    if (newestUnsentId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestUnsentId]);

  const renderRow = useCallback(
    ({ item }) => (
      <MessageRow
        {...item}
        isOwn={item.senderId === userId}
        doctorId={participants.doctorId}
        closedReason={closedReason}
      />
    ),
    [userId, participants.doctorId, closedReason]
  );

  if (rows.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <QueryView query={query} skeleton={<MessageSkeleton pairCount={3} />}>
          {() => (
            <EmptyState
              pictogram="chat"
              title={t(`empty.${side}.title`)}
              message={t(`empty.${side}.message`)}
            />
          )}
        </QueryView>
      </ScrollView>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      testID="message-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      ListFooterComponent={<HistoryStatus query={query} />}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      windowSize={7}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.lg },
});
