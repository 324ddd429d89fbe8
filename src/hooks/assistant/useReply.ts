import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '../../api/client';
import type { Message } from '../../api/messages';
import { useServerEvent } from '../realtime/useServerEvent';

/** The text so far of a pending reply. It is local state, so a delta renders only the caller. */
export function useStreamedText(messageId: string): string {
  const [text, setText] = useState('');
  useServerEvent('message:delta', (delta) => {
    if (delta.messageId !== messageId) return;
    // Each delta holds the whole text, and deltas can arrive out of order.
    setText((currentText) => (delta.text.length > currentText.length ? delta.text : currentText));
  });
  return text;
}

export function useRetryReply(message: Message) {
  return useMutation({
    mutationFn: () =>
      api.post('/api/v1/chats/{chat_id}/replies/{message_id}/retry', {
        path: { chat_id: message.chatId, message_id: message.id },
      }),
  });
}

export function useRetryImage(message: Message) {
  return useMutation({
    mutationFn: () =>
      api.post('/api/v1/chats/{chat_id}/generated-images/{message_id}/retry', {
        path: { chat_id: message.chatId, message_id: message.id },
      }),
  });
}
