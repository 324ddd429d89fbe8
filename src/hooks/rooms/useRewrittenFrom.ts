import { useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import type { Message } from '../../api/messages';
import { roomKeys } from '../../api/rooms';

/** The heated draft that the user's own `message` replaced, if any. */
export function useRewrittenFrom({ id, chatId }: Message): string | undefined {
  const query = useQuery({
    queryKey: roomKeys.rewrites(chatId),
    queryFn: ({ signal }) =>
      api.get('/api/v1/chats/{chat_id}/rewrites', { path: { chat_id: chatId }, signal }),
    // Every own message mounts this query, and `rewrite:new` invalidates it.
    staleTime: 60_000,
  });
  return query.data?.find(({ messageId }) => messageId === id)?.rewrittenFrom;
}
