import { queryOptions, useQuery } from '@tanstack/react-query';

import { chatKeys } from '../../api/chatKeys';
import { api } from '../../api/client';

export function buildChatQueryOptions(chatId: string) {
  return queryOptions({
    queryKey: chatKeys.detail(chatId),
    queryFn: ({ signal }) =>
      api.get('/api/v1/chats/{chat_id}', { path: { chat_id: chatId }, signal }),
  });
}

/** A chat with its members. The sync keeps it current. */
export function useChatQuery(chatId: string) {
  return useQuery(buildChatQueryOptions(chatId));
}
