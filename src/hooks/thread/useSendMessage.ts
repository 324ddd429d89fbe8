import { useCallback } from 'react';

import type { MessageExcerpt, OutgoingContent } from '../../api/messages';
import { playHaptic } from '../../services/haptics';
import { useOutbox } from './useOutbox';

export function useSendMessage(chatId: string) {
  const outbox = useOutbox();
  return useCallback(
    (content: OutgoingContent, quote?: MessageExcerpt | null) => {
      outbox.add({ chatId, content, quote });
      playHaptic('light');
    },
    [chatId, outbox],
  );
}
