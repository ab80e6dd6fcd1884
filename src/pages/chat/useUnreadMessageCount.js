import { chatApi } from '../../database/chat/chatApi.js';
import { usePagedLiveQuery } from '../../hooks/usePagedLiveQuery.js';

/** Counts the doctor's unread messages in the first page of threads, which the inbox shares. */
export const useUnreadMessageCount = ({ skip }) => {
  const { currentData: threads = [] } = usePagedLiveQuery(
    chatApi.endpoints.watchThreads,
    { side: 'doctor' },
    { skip }
  );
  return threads.reduce((count, { unreadCounts }) => count + unreadCounts.doctor, 0);
};
