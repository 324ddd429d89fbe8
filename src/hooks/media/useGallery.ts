import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { chatKeys } from '../../api/chatKeys';
import { api } from '../../api/client';
import type { ThreadState } from '../../messaging/threadState';

/** A photo or video message, and its neighbours among those that the thread has loaded. */
export function useGallery(chatId: string, messageId: string) {
  const queryClient = useQueryClient();
  // A second observer would replace the options of the thread's query, so the cache is read directly.
  const thread = useSyncExternalStore(queryClient.getQueryCache().subscribe, () =>
    queryClient.getQueryData<ThreadState>(chatKeys.thread(chatId)),
  );
  const loadedMessages = thread?.messages ?? [];
  const loadedMessage = loadedMessages.find(({ id }) => id === messageId);
  const messageQuery = useQuery({
    enabled: !loadedMessage,
    queryKey: ['attachments', 'message', messageId],
    queryFn: ({ signal }) =>
      api.get('/api/v1/chats/{chat_id}/messages/{message_id}', {
        path: { chat_id: chatId, message_id: messageId },
        signal,
      }),
    networkMode: 'always',
    meta: { persist: false },
  });

  const gallery = loadedMessages.filter(
    ({ attachment }) => attachment?.kind === 'image' || attachment?.kind === 'video',
  );
  const index = gallery.findIndex(({ id }) => id === messageId);
  return {
    message: loadedMessage ?? messageQuery.data,
    previousId: gallery[index - 1]?.id,
    nextId: index === -1 ? undefined : gallery[index + 1]?.id,
    error: messageQuery.error,
    refetch: messageQuery.refetch,
  };
}
