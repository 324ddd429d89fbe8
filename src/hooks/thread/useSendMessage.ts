import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { chatKeys } from '../../api/chatKeys';
import type { Chat, MessageExcerpt, OutgoingContent } from '../../api/messages';
import { playHaptic } from '../../services/haptics';
import { useOutbox } from './useOutbox';

/** Adds a text message to the outbox. In a Co-Parenting chat it waits for the heat check. */
export function useSendMessage(chatId: string) {
  const outbox = useOutbox();
  const queryClient = useQueryClient();
  return useCallback(
    (content: OutgoingContent, quote?: MessageExcerpt | null) => {
      const chat = queryClient.getQueryData<Chat>(chatKeys.detail(chatId));
      const status = chat?.roomType === 'coparenting' ? 'checking' : 'queued';
      outbox.add({ chatId, content, quote, status });
      playHaptic('light');
    },
    [chatId, outbox, queryClient],
  );
}
