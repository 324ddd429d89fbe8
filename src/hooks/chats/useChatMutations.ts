import { useMutation, useQueryClient } from '@tanstack/react-query';

import { chatKeys } from '../../api/chatKeys';
import { api, type Schemas } from '../../api/client';

/** Returns a function that refetches the list and, if it is cached, the chat `chatId`. */
function useInvalidateChat(chatId: string) {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: chatKeys.list }),
      queryClient.invalidateQueries({ queryKey: chatKeys.detail(chatId) }),
    ]);
}

function useStoreChat() {
  const queryClient = useQueryClient();
  return (chat: Schemas['Chat']) => {
    queryClient.setQueryData(chatKeys.detail(chat.id), chat);
    void queryClient.invalidateQueries({ queryKey: chatKeys.list });
  };
}

export function useCreateChat() {
  return useMutation({
    mutationFn: (body: Schemas['NewChat']) => api.post('/api/v1/chats', { body }),
    onSuccess: useStoreChat(),
  });
}

export function useUpdateChat(chatId: string) {
  return useMutation({
    mutationFn: (body: Schemas['ChatChanges']) =>
      api.patch('/api/v1/chats/{chat_id}', { path: { chat_id: chatId }, body }),
    onSuccess: useStoreChat(),
  });
}

export function useSetMuted(chatId: string) {
  return useMutation({
    mutationFn: (isMuted: boolean) =>
      api.patch('/api/v1/chats/{chat_id}/membership', {
        path: { chat_id: chatId },
        body: { isMuted },
      }),
    onSuccess: useInvalidateChat(chatId),
  });
}

export function useMarkChatRead(chatId: string) {
  return useMutation({
    mutationFn: (sequenceNumber: number) =>
      api.post('/api/v1/chats/{chat_id}/read', {
        path: { chat_id: chatId },
        body: { sequenceNumber },
      }),
    onSuccess: useInvalidateChat(chatId),
  });
}

export function useRemoveMember(chatId: string) {
  return useMutation({
    mutationFn: (userId: string) =>
      api.delete('/api/v1/chats/{chat_id}/members/{user_id}', {
        path: { chat_id: chatId, user_id: userId },
      }),
    onSuccess: useInvalidateChat(chatId),
  });
}

export type ChatExit = 'leave' | 'delete';

/** Leaves the chat or deletes it for everyone. */
export function useExitChat(chatId: string) {
  const queryClient = useQueryClient();
  const options = { path: { chat_id: chatId } };
  return useMutation({
    mutationFn: (exit: ChatExit) =>
      exit === 'leave'
        ? api.delete('/api/v1/chats/{chat_id}/membership', options)
        : api.delete('/api/v1/chats/{chat_id}', options),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: chatKeys.list }),
  });
}
