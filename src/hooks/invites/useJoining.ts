import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { chatKeys } from '../../api/chatKeys';
import { api } from '../../api/client';
import { inviteKeys } from '../../api/invites';

/** Catches an approval whose socket event was lost. */
const PENDING_POLL_INTERVAL_MS = 20_000;

export function useChatPreviewQuery(code: string) {
  return useQuery({
    queryKey: inviteKeys.preview(code),
    queryFn: ({ signal }) => api.get('/api/v1/invites/{code}', { path: { code }, signal }),
    meta: { persist: false },
    gcTime: 0,
  });
}

export function useJoinStateQuery(code: string) {
  return useQuery({
    queryKey: inviteKeys.joinState(code),
    queryFn: ({ signal }) => api.get('/api/v1/invites/{code}/state', { path: { code }, signal }),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
    // A cached `member` status would open a chat that the user has since left.
    meta: { persist: false },
    gcTime: 0,
  });
}

export function useChatRequestsQuery(chatId: string) {
  return useQuery({
    queryKey: inviteKeys.chatRequests(chatId),
    queryFn: ({ signal }) =>
      api.get('/api/v1/chats/{chat_id}/join-requests', { path: { chat_id: chatId }, signal }),
  });
}

export function useOwnRequestsQuery() {
  return useQuery({
    queryKey: inviteKeys.ownRequests,
    queryFn: ({ signal }) => api.get('/api/v1/me/join-requests', { signal }),
  });
}

/** Returns a function that refetches everything that shows join requests. */
export function useRefreshJoining() {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: inviteKeys.joining }),
      queryClient.invalidateQueries({ queryKey: chatKeys.list }),
    ]);
}

export function useJoinChat(code: string) {
  return useMutation({
    mutationFn: () => api.post('/api/v1/invites/{code}/join', { path: { code } }),
    // After a refusal, the refetched state explains why the link no longer works.
    onSettled: useRefreshJoining(),
  });
}

export function useWithdrawRequest() {
  return useMutation({
    mutationFn: (chatId: string) =>
      api.delete('/api/v1/me/join-requests/{chat_id}', { path: { chat_id: chatId } }),
    onSuccess: useRefreshJoining(),
  });
}

export function useDecideRequest(chatId: string, userId: string) {
  return useMutation({
    mutationFn: (isApproved: boolean) =>
      api.put('/api/v1/chats/{chat_id}/join-requests/{user_id}', {
        path: { chat_id: chatId, user_id: userId },
        body: { isApproved },
      }),
    onSuccess: useRefreshJoining(),
  });
}
