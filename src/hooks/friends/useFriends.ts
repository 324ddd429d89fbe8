import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../../api/client';
import { friendKeys } from '../../api/friends';

export type Relation = 'none' | 'friend' | 'incomingRequest' | 'outgoingRequest' | 'blocked';

/** The user's friends, friend requests and blocked users. */
export function useFriendsQuery() {
  return useQuery({
    queryKey: friendKeys.overview,
    queryFn: ({ signal }) => api.get('/api/v1/friends', { signal }),
  });
}

/** How the user is related to `userId`, or undefined until that has loaded. */
export function useRelation(userId: string): Relation | undefined {
  const { data: overview } = useFriendsQuery();
  if (!overview) return undefined;
  const includesUser = (profiles: { id: string }[]) => profiles.some(({ id }) => id === userId);
  if (includesUser(overview.blockedUsers)) return 'blocked';
  if (includesUser(overview.friends)) return 'friend';
  if (includesUser(overview.incomingRequests)) return 'incomingRequest';
  return includesUser(overview.outgoingRequests) ? 'outgoingRequest' : 'none';
}

/** What entitles the sender to send a request: a shared chat or the recipient's personal link. */
export type RequestSource = { chatId: string } | { code: string };

export type RelationChange =
  | { action: 'accept' | 'remove' | 'block' | 'unblock' }
  | { action: 'request'; source: RequestSource };

function sendChange(userId: string, change: RelationChange) {
  const path = { user_id: userId };
  switch (change.action) {
    case 'accept':
      return api.put('/api/v1/friends/{user_id}', { path });
    case 'remove':
      return api.delete('/api/v1/friends/{user_id}', { path });
    case 'block':
      return api.put('/api/v1/blocks/{user_id}', { path });
    case 'unblock':
      return api.delete('/api/v1/blocks/{user_id}', { path });
    case 'request':
      return 'code' in change.source
        ? api.post('/api/v1/friend-links/{code}/request', { path: change.source })
        : api.post('/api/v1/chats/{chat_id}/members/{user_id}/friend-request', {
            path: { ...path, chat_id: change.source.chatId },
          });
  }
}

export function useChangeRelation(userId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (change: RelationChange) => sendChange(userId, change),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: friendKeys.overview }),
  });
}
