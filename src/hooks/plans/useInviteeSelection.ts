import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useCurrentUserId } from '../account/useCurrentUser';
import { buildChatQueryOptions } from '../thread/useChatQuery';

export type InviteeSelection = ReturnType<typeof useInviteeSelection>;

/** The friends who are picked, and for a plan made from a chat, whether all its members are. */
export function useInviteeSelection(chatId: string | undefined) {
  const userId = useCurrentUserId();
  const [friendIds, setFriendIds] = useState<string[]>([]);
  const [includesChat, setIncludesChat] = useState(true);
  const chat = useQuery({ ...buildChatQueryOptions(chatId ?? ''), enabled: !!chatId }).data;
  const members = chat && includesChat ? chat.members : [];
  const chatInviteeIds = members.map(({ id }) => id).filter((id) => id !== userId);
  const inviteeIds = [...new Set([...chatInviteeIds, ...friendIds])];
  return {
    chat,
    includesChat,
    setIncludesChat,
    chatInviteeIds,
    friendIds,
    setFriendIds,
    inviteeIds,
  };
}
