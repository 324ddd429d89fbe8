import { useMutation } from '@tanstack/react-query';

import { api } from '../../api/client';
import type { Message } from '../../api/messages';
import { useCurrentUserId } from '../account/useCurrentUser';
import { useMessaging } from './useMessaging';

const MESSAGE_PATH = '/api/v1/chats/{chat_id}/messages/{message_id}';
const REACTIONS_PATH = '/api/v1/chats/{chat_id}/messages/{message_id}/reactions';

export function useEditMessage(chatId: string) {
  return useMutation({
    mutationFn: ({ messageId, text }: { messageId: string; text: string }) =>
      api.patch(MESSAGE_PATH, { path: { chat_id: chatId, message_id: messageId }, body: { text } }),
    onSuccess: useMessaging().sync.applyMessage,
  });
}

export function useDeleteMessage() {
  return useMutation({
    mutationFn: ({ chatId, id }: Message) =>
      api.delete(MESSAGE_PATH, { path: { chat_id: chatId, message_id: id } }),
    onSuccess: useMessaging().sync.applyMessage,
  });
}

export function hasReaction(message: Message, userId: string, emoji: string): boolean {
  return message.reactions.some((item) => item.userId === userId && item.emoji === emoji);
}

export function useToggleReaction() {
  const userId = useCurrentUserId();
  return useMutation({
    mutationFn: ({ message, emoji }: { message: Message; emoji: string }) => {
      const path = { chat_id: message.chatId, message_id: message.id };
      return hasReaction(message, userId, emoji)
        ? api.delete(REACTIONS_PATH, { path, query: { emoji } })
        : api.put(REACTIONS_PATH, { path, body: { emoji } });
    },
    onSuccess: useMessaging().sync.applyMessage,
  });
}
