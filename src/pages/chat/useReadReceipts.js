import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { useMarkThreadReadMutation } from '../../database/chat/chatApi.js';
import { selectIsOnline } from '../../selectors/runtime.js';
import { selectUserId } from '../../selectors/session.js';

/** Marks the other side's `messages` as read while the chat is on screen. */
export const useReadReceipts = (participants, messages) => {
  const userId = useSelector(selectUserId);
  const isOnline = useSelector(selectIsOnline);
  const isFocused = useIsFocused();
  const [markThreadRead] = useMarkThreadReadMutation();
  const newestUnreadId = messages?.find(
    ({ senderId, readAt }) => senderId !== userId && !readAt
  )?.id;

  useEffect(() => {
    if (!newestUnreadId || !isOnline || !isFocused) return undefined;
    const markIfVisible = appState => appState !== 'background' && markThreadRead(participants);
    markIfVisible(AppState.currentState);
    const subscription = AppState.addEventListener('change', markIfVisible);
    return () => subscription.remove();
  }, [newestUnreadId, isOnline, isFocused, markThreadRead, participants]);
};
