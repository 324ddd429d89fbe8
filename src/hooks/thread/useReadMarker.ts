import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import type { Chat, Message } from '../../api/messages';
import { registerSeenMessage } from '../../stores/seenMessageStore';
import { useCurrentUserId } from '../account/useCurrentUser';
import { useIsConnected } from '../realtime/useIsConnected';
import { useMessaging } from './useMessaging';

const subscribeToForeground = (listener: () => void) => focusManager.subscribe(listener);
const getIsForeground = () => focusManager.isFocused();

/** A reply that the user awaits stays unread until it ends, so that they get a push if they leave. */
function isAwaitedBy(userId: string, { status, isDeleted, requestedById }: Message): boolean {
  return status === 'pending' && !isDeleted && requestedById === userId;
}

/** Marks the messages up to `lastSeenSequenceNumber` read while the thread is on screen. */
export function useReadMarker(chat: Chat, messages: Message[], lastSeenSequenceNumber: number) {
  const { markRead } = useMessaging();
  const userId = useCurrentUserId();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(subscribeToForeground, getIsForeground);
  const isConnected = useIsConnected();
  const awaitedReply = messages.find((message) => isAwaitedBy(userId, message));
  const readSequenceNumber = awaitedReply
    ? Math.min(lastSeenSequenceNumber, awaitedReply.sequenceNumber - 1)
    : lastSeenSequenceNumber;
  const hasUnread = messages.some(
    ({ authorId, sequenceNumber }) =>
      sequenceNumber > chat.lastReadSequenceNumber &&
      sequenceNumber <= readSequenceNumber &&
      authorId !== userId,
  );
  const isOnScreen = isFocused && isForeground;
  const shouldMark = hasUnread && isOnScreen && isConnected;

  useEffect(() => {
    if (!isOnScreen) return;
    return registerSeenMessage({ chatId: chat.id, sequenceNumber: lastSeenSequenceNumber });
  }, [chat.id, isOnScreen, lastSeenSequenceNumber]);

  useEffect(() => {
    if (shouldMark) void markRead(chat.id, readSequenceNumber);
  }, [chat.id, readSequenceNumber, markRead, shouldMark]);
}
