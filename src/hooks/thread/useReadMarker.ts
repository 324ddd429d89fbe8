import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { chatKeys } from '../../api/chatKeys';
import type { Chat, ChatList, ChatSummary, Message } from '../../api/messages';
import { useCurrentUserId } from '../account/useCurrentUser';
import { useIsConnected } from '../realtime/useIsConnected';
import { useMessaging } from './useMessaging';

/** The sequence numbers that were unread when the thread opened: above `after`, up to `until`. */
export interface UnreadRange {
  after: number;
  until: number;
  count: number;
}

const subscribeToForeground = (listener: () => void) => focusManager.subscribe(listener);
const getIsForeground = () => focusManager.isFocused();

export function findChatSummary(queryClient: QueryClient, chatId: string): ChatSummary | undefined {
  return queryClient.getQueryData<ChatList>(chatKeys.list)?.chats.find(({ id }) => id === chatId);
}

/** The list can be ahead of a cached chat and thread. */
export function getLastReadSequenceNumber(chat: Chat, summary: ChatSummary | undefined): number {
  return Math.max(chat.lastReadSequenceNumber, summary?.lastReadSequenceNumber ?? 0);
}

/** Fixed at mount, so the divider stays in place while its messages are marked read. */
export function useUnreadRange(chat: Chat, messages: Message[]): UnreadRange {
  const queryClient = useQueryClient();
  const [range] = useState(() => {
    const summary = findChatSummary(queryClient, chat.id);
    return {
      after: getLastReadSequenceNumber(chat, summary),
      until: Math.max(
        messages.at(-1)?.sequenceNumber ?? 0,
        summary?.lastMessage?.sequenceNumber ?? 0,
      ),
      count: summary?.unreadCount ?? 0,
    };
  });
  return range;
}

/** Marks the messages up to `lastSeenSequenceNumber` read while the thread is on screen. */
export function useReadMarker(chat: Chat, messages: Message[], lastSeenSequenceNumber: number) {
  const { markRead } = useMessaging();
  const userId = useCurrentUserId();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(subscribeToForeground, getIsForeground);
  const isConnected = useIsConnected();
  const hasUnread = messages.some(
    ({ authorId, sequenceNumber }) =>
      sequenceNumber > chat.lastReadSequenceNumber &&
      sequenceNumber <= lastSeenSequenceNumber &&
      authorId !== userId,
  );
  const shouldMark = hasUnread && isFocused && isForeground && isConnected;

  useEffect(() => {
    if (shouldMark) void markRead(chat.id, lastSeenSequenceNumber);
  }, [chat.id, lastSeenSequenceNumber, markRead, shouldMark]);
}
