import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { chatKeys } from '../../api/chatKeys';
import { api, type Schemas } from '../../api/client';
import { inviteKeys } from '../../api/invites';

/** The link to share. The server creates one if needed, so only a focused screen asks for it. */
export function useCurrentLinkQuery(chatId: string) {
  return useQuery({
    queryKey: inviteKeys.currentLink(chatId),
    queryFn: () =>
      api.put('/api/v1/chats/{chat_id}/invites/current', { path: { chat_id: chatId } }),
    enabled: useIsFocused(),
    meta: { persist: false },
  });
}

export function useLinksQuery(chatId: string) {
  return useQuery({
    queryKey: inviteKeys.links(chatId),
    queryFn: ({ signal }) =>
      api.get('/api/v1/chats/{chat_id}/invites', { path: { chat_id: chatId }, signal }),
    meta: { persist: false },
  });
}

function useRefreshLinks(chatId: string) {
  const queryClient = useQueryClient();
  return async () => {
    // A revoked link must not be shown for sharing while its replacement loads.
    await queryClient.resetQueries({ queryKey: inviteKeys.currentLink(chatId) });
    await queryClient.invalidateQueries({ queryKey: inviteKeys.links(chatId) });
  };
}

export function useCreateLink(chatId: string) {
  return useMutation({
    mutationFn: (body: Schemas['NewInviteLink']) =>
      api.post('/api/v1/chats/{chat_id}/invites', { path: { chat_id: chatId }, body }),
    onSuccess: useRefreshLinks(chatId),
  });
}

export function useRevokeLink(chatId: string) {
  return useMutation({
    mutationFn: (inviteId: string) =>
      api.delete('/api/v1/chats/{chat_id}/invites/{invite_id}', {
        path: { chat_id: chatId, invite_id: inviteId },
      }),
    onSuccess: useRefreshLinks(chatId),
  });
}

export function useInviteFriends(chatId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userIds: string[]) =>
      api.post('/api/v1/chats/{chat_id}/members', { path: { chat_id: chatId }, body: { userIds } }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: chatKeys.detail(chatId) }),
  });
}
