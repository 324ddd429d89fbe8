import { useQuery } from '@tanstack/react-query';

import { chatKeys } from '../../api/chatKeys';
import { api } from '../../api/client';
import type { ChatSummary } from '../../api/messages';
import { useSeenMessageStore, type SeenMessage } from '../../stores/seenMessageStore';

function clearUnreadCountIfSeen(chat: ChatSummary, seenMessage: SeenMessage | null): ChatSummary {
  const isAllSeen =
    chat.id === seenMessage?.chatId &&
    (chat.lastMessage?.sequenceNumber ?? 0) <= seenMessage.sequenceNumber;
  return isAllSeen ? { ...chat, unreadCount: 0 } : chat;
}

/** The user's chats. The one whose last message is on screen has no unread messages. */
export function useChatListQuery() {
  const seenMessage = useSeenMessageStore((state) => state.seenMessage);
  return useQuery({
    queryKey: chatKeys.list,
    queryFn: ({ signal }) => api.get('/api/v1/chats', { signal }),
    select: (list) => ({
      ...list,
      chats: list.chats.map((chat) => clearUnreadCountIfSeen(chat, seenMessage)),
    }),
  });
}
