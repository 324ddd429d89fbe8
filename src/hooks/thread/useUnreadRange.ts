import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { chatKeys } from '../../api/chatKeys';
import type { Chat, ChatList } from '../../api/messages';
import { isUnreadBy, type UnreadRange } from '../../components/thread/threadRows';
import type { ThreadState } from '../../messaging/threadState';
import { useCurrentUserId } from '../account/useCurrentUser';

function findChatSummary(queryClient: QueryClient, chatId: string) {
  return queryClient.getQueryData<ChatList>(chatKeys.list)?.chats.find(({ id }) => id === chatId);
}

/** The user's read marker in the cache, where either the chat or the list can be ahead. */
export function getLastReadSequenceNumber(queryClient: QueryClient, chatId: string): number {
  return Math.max(
    queryClient.getQueryData<Chat>(chatKeys.detail(chatId))?.lastReadSequenceNumber ?? 0,
    findChatSummary(queryClient, chatId)?.lastReadSequenceNumber ?? 0,
  );
}

/**
 * The unread messages of the cached thread, and once more of the thread that has caught up. After
 * that it is fixed, so the divider does not move while its messages are marked read.
 */
export function useUnreadRange(
  chatId: string,
  thread: ThreadState,
  isCaughtUp: boolean,
): UnreadRange {
  const queryClient = useQueryClient();
  const userId = useCurrentUserId();

  function computeRange(): UnreadRange {
    const after = getLastReadSequenceNumber(queryClient, chatId);
    const lastLoaded = thread.messages.at(-1)?.sequenceNumber ?? 0;
    if (thread.hasNewer) {
      const lastMessage = findChatSummary(queryClient, chatId)?.lastMessage;
      const until = Math.max(lastLoaded, lastMessage?.sequenceNumber ?? 0);
      return { after, until, count: until - after };
    }
    const count = thread.messages.filter((message) => isUnreadBy(userId, message, after)).length;
    return { after, until: lastLoaded, count };
  }

  const [snapshot, setSnapshot] = useState(() => ({ range: computeRange(), isCaughtUp }));
  if (isCaughtUp && !snapshot.isCaughtUp) setSnapshot({ range: computeRange(), isCaughtUp });
  return snapshot.range;
}
