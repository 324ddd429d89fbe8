import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { chatKeys } from '../../api/chatKeys';
import { api } from '../../api/client';
import type { ThreadState } from '../../messaging/threadState';
import { showErrorToast } from '../../stores/toastStore';
import { useMessaging } from './useMessaging';

/** Where the list was last asked to scroll. Each request is a new object. */
export interface ThreadPosition {
  target: 'firstUnread' | 'latest' | { messageId: string };
  /** Increments when the loaded range is replaced, which remounts the list. */
  rangeKey: number;
}

/** Jumps within a thread, and first loads the destination if it is outside the loaded range. */
export function useThreadPosition(chatId: string) {
  const { sync } = useMessaging();
  const queryClient = useQueryClient();
  const [position, setPosition] = useState<ThreadPosition>({ target: 'firstUnread', rangeKey: 0 });

  const jumpTo = useCallback(
    async (target: 'latest' | { messageId: string }) => {
      const thread = queryClient.getQueryData<ThreadState>(chatKeys.thread(chatId));
      const isLoaded =
        target === 'latest'
          ? !thread?.hasNewer
          : thread?.messages.some((message) => message.id === target.messageId);

      async function loadTarget(): Promise<void> {
        if (target === 'latest') return sync.loadLatest(chatId);
        const message = await api.get('/api/v1/chats/{chat_id}/messages/{message_id}', {
          path: { chat_id: chatId, message_id: target.messageId },
        });
        return sync.loadAround(chatId, message.sequenceNumber);
      }

      try {
        if (!isLoaded) await loadTarget();
        setPosition(({ rangeKey }) => ({ target, rangeKey: isLoaded ? rangeKey : rangeKey + 1 }));
      } catch (error) {
        showErrorToast(error);
      }
    },
    [chatId, queryClient, sync],
  );

  return { position, jumpTo };
}
