import { useChatListQuery } from '../../hooks/chats/useChatListQuery';
import { Badge } from '../Badge';

/** The number of unread messages in the chats that are not muted. */
export function UnreadBadge() {
  const chats = useChatListQuery().data?.chats ?? [];
  const unreadCount = chats
    .filter((chat) => !chat.isMuted)
    .reduce((total, chat) => total + chat.unreadCount, 0);
  return <Badge count={unreadCount} tone="soft" />;
}
