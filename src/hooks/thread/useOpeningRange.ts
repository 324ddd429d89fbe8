import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { ThreadState } from '../../messaging/threadState';
import { useCurrentUserId } from '../account/useCurrentUser';
import { useMessaging } from './useMessaging';
import { getLastReadSequenceNumber } from './useUnreadRange';

type Phase = 'awaitingThread' | 'loadingFirstUnread' | 'ready';

function startsAfterFirstUnread({ messages }: ThreadState, userId: string, lastRead: number) {
  // Sending does not move the read marker, but the user has seen what precedes their own message.
  const hasOwnMessage = messages.some(({ authorId }) => authorId === userId);
  return !hasOwnMessage && (messages[0]?.sequenceNumber ?? 0) > lastRead + 1;
}

/**
 * Returns true once the range at which the thread opens is loaded. That is the latest one unless
 * `opensAtFirstUnread` is set and the first unread message precedes it.
 */
export function useOpeningRange(
  chatId: string,
  { data: thread, isFetching }: UseQueryResult<ThreadState>,
  opensAtFirstUnread: boolean,
): boolean {
  const { sync } = useMessaging();
  const userId = useCurrentUserId();
  const queryClient = useQueryClient();
  const [lastRead] = useState(() => getLastReadSequenceNumber(queryClient, chatId));
  const [phase, setPhase] = useState<Phase>('awaitingThread');

  if (phase === 'awaitingThread' && thread && !isFetching) {
    const needsLoad = opensAtFirstUnread && startsAfterFirstUnread(thread, userId, lastRead);
    setPhase(needsLoad ? 'loadingFirstUnread' : 'ready');
  }

  useEffect(() => {
    if (phase !== 'loadingFirstUnread') return;
    // After a failure, the thread opens at the messages that it already holds.
    const finishLoading = () => setPhase('ready');
    sync.loadAround(chatId, lastRead).then(finishLoading, finishLoading);
  }, [chatId, lastRead, phase, sync]);

  return phase === 'ready';
}
