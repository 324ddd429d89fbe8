import { useMutation } from '@tanstack/react-query';

import { api } from '../../api/client';
import type { Message } from '../../api/messages';
import { useCurrentUserId } from '../account/useCurrentUser';
import { useMessaging } from './useMessaging';

type Reaction = Message['reactions'][number];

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

/** Shows the change at once, and takes it back if the server refuses it. */
export function useToggleReaction() {
  const userId = useCurrentUserId();
  const { sync } = useMessaging();

  // The version stays the same, so any later state from the server replaces these reactions.
  function showReactions({ chatId, id, threadVersion }: Message, reactions: Reaction[]) {
    sync.updateThread(chatId, (thread) => ({
      ...thread,
      messages: thread.messages.map((item) =>
        item.id === id && item.threadVersion === threadVersion ? { ...item, reactions } : item,
      ),
    }));
  }

  return useMutation({
    mutationFn: ({ message, emoji }: { message: Message; emoji: string }) => {
      const path = { chat_id: message.chatId, message_id: message.id };
      if (hasReaction(message, userId, emoji)) {
        const isKept = (item: Reaction) => item.userId !== userId || item.emoji !== emoji;
        showReactions(message, message.reactions.filter(isKept));
        return api.delete(REACTIONS_PATH, { path, query: { emoji } });
      }
      showReactions(message, [...message.reactions, { emoji, userId }]);
      return api.put(REACTIONS_PATH, { path, body: { emoji } });
    },
    onSuccess: sync.applyMessage,
    onError: (_error, { message }) => showReactions(message, message.reactions),
  });
}
