import { useMutation } from '@tanstack/react-query';

import { api } from '../../api/client';

/** Above the server's 25 s limit for the model, so that a charged summary is never discarded. */
const CATCH_UP_TIMEOUT_MS = 30_000;

export function useCatchUp(chatId: string, afterSequenceNumber: number) {
  return useMutation({
    mutationFn: () =>
      api.post('/api/v1/chats/{chat_id}/catch-up', {
        path: { chat_id: chatId },
        body: { afterSequenceNumber },
        timeout: CATCH_UP_TIMEOUT_MS,
      }),
    meta: { handlesError: true },
  });
}
